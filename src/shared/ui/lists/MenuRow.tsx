import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { ListRow, type ListRowProps } from './ListRow';

const ROW_HEIGHT = 56;

/** An action or an option in a `Sheet` whose `variant` is `list`. */
export const MenuRow = (props: Omit<ListRowProps, 'style'>) => (
  <ListRow {...props} style={styles.row} />
);

const styles = StyleSheet.create({
  row: { minHeight: ROW_HEIGHT, paddingLeft: spacing.lg, paddingRight: spacing.lg },
});

import { StyleSheet } from 'react-native';
import { Divider as PaperDivider } from 'react-native-paper';

import { spacing } from '../../theme/tokens';

/** Separates the rows of a list card. */
export const Divider = () => <PaperDivider style={styles.divider} />;

const styles = StyleSheet.create({
  divider: { marginHorizontal: spacing.xl },
});

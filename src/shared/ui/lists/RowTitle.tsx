import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../primitives/AppText';

type RowTitleProps = {
  title: string;
  /** Follows `title` in a lighter style, as a strength follows the name of a medication. */
  suffix?: string | null;
  lineLimit?: number;
};

export const RowTitle = ({ title, suffix, lineLimit }: RowTitleProps) => (
  <View style={styles.row}>
    <AppText variant="name" numberOfLines={lineLimit} style={styles.text}>
      {title}
    </AppText>
    {Boolean(suffix) && (
      <AppText color="onSurfaceVariant" style={styles.text}>
        {suffix}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  text: { maxWidth: '100%' },
});

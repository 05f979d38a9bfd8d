import { StyleSheet } from 'react-native';

import { spacing } from '../../shared/theme/tokens';
import { AppText } from '../../shared/ui/AppText';
import { WrappingRow } from '../../shared/ui/WrappingRow';

type MetricValueProps = {
  value: string;
  label?: string;
};

export const MetricValue = ({ value, label }: MetricValueProps) => (
  <WrappingRow style={styles.row}>
    <AppText variant="display">{value}</AppText>
    {label !== undefined && (
      <AppText variant="name" color="tertiary">
        {label}
      </AppText>
    )}
  </WrappingRow>
);

const styles = StyleSheet.create({
  row: { alignItems: 'baseline', columnGap: spacing.md },
});

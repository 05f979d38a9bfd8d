import { StyleSheet } from 'react-native';

import { spacing } from '../../shared/theme/tokens';
import { WrappingRow } from '../../shared/ui/layout/WrappingRow';
import { AppText } from '../../shared/ui/primitives/AppText';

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

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { WrappingRow } from '../../shared/ui/layout/WrappingRow';
import { AppText } from '../../shared/ui/primitives/AppText';

type StatisticRowProps = {
  label: string;
  value: string;
};

export const StatisticRow = ({ label, value }: StatisticRowProps) => {
  const { t } = useTranslation();
  return (
    <WrappingRow
      accessible
      role="group"
      aria-label={t('labelWithValue', { label, value })}
      style={styles.row}
    >
      <AppText>{label}</AppText>
      <AppText variant="name">{value}</AppText>
    </WrappingRow>
  );
};

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', rowGap: 0 },
});

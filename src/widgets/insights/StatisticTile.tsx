import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../shared/theme/tokens';
import { tones, type Tone } from '../../shared/theme/tones';
import { useAppTheme } from '../../shared/theme/useAppTheme';
import { AppText } from '../../shared/ui/primitives/AppText';

type StatisticTileProps = {
  label: string;
  value: string | number;
  tone: Tone;
};

export const StatisticTile = ({ label, value, tone }: StatisticTileProps) => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { foreground, container } = tones[tone];
  return (
    <View
      accessible
      role="group"
      aria-label={t('labelWithValue', { label, value })}
      style={[styles.tile, { backgroundColor: colors[container] }]}
    >
      <AppText variant="title" color={foreground}>
        {value}
      </AppText>
      <AppText variant="label" color={foreground}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '30%', padding: spacing.md, borderRadius: radii.cell },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatRelativeDateTime } from '../../shared/locale/formatDateTime';
import type { Measurement } from '../../shared/navigation/routes';
import { spacing } from '../../shared/theme/tokens';
import { useToday } from '../../shared/time/useNow';
import { AppBar } from '../../shared/ui/layout/AppBar';
import { GradientHeader } from '../../shared/ui/layout/GradientHeader';
import { AppText } from '../../shared/ui/primitives/AppText';
import { LargeValue } from '../insights/LargeValue';

type ResultHeaderProps = {
  measurement: Measurement;
  onBack: () => void;
};

export const ResultHeader = ({ measurement, onBack }: ResultHeaderProps) => {
  const { t } = useTranslation('measure');
  const today = useToday();
  const bpm = Math.round(measurement.bpm);

  return (
    <GradientHeader>
      <View style={styles.appBar}>
        <AppBar title={t('result.title')} color="onGradient" onBack={onBack} />
      </View>
      <View>
        <View
          accessible
          role="heading"
          aria-label={t('result.bpmLabel', { bpm })}
          style={styles.rate}
        >
          <LargeValue value={bpm} unit={t('result.unit')} color="onGradient" />
        </View>
        <AppText color="onGradient" isCentered>
          {t('result.summary', {
            contextLabel: t(`contexts.${measurement.context}`),
            dateTime: formatRelativeDateTime(measurement.takenAt, today),
          })}
        </AppText>
      </View>
    </GradientHeader>
  );
};

const styles = StyleSheet.create({
  // Cancels the header's padding, so that Back has the same position as on other screens.
  appBar: { margin: -spacing.lg },
  rate: { alignItems: 'center' },
});

import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getStressLevel } from '../../features/heartRate/stressLevel';
import type { JournalReading } from '../../features/journal/journalEntry';
import { formatRelativeDateTime } from '../../shared/locale/formatDateTime';
import { joinDetails } from '../../shared/locale/formatList';
import { spacing } from '../../shared/theme/tokens';
import { useToday } from '../../shared/time/useNow';
import { Avatar } from '../../shared/ui/avatars/Avatar';
import { AppText } from '../../shared/ui/primitives/AppText';
import { formatReadingTitle } from './entryText';

type ReadingFactsProps = {
  reading: JournalReading;
};

export const ReadingFacts = ({ reading }: ReadingFactsProps) => {
  const { t } = useTranslation(['journal', 'measure']);
  const today = useToday();
  const { rmssdMs, takenAt, utcOffsetMinutes, variabilityIssue } = reading;

  return (
    <View style={styles.row}>
      <Avatar icon={HeartPulse} color="magenta" />
      <View style={styles.texts}>
        <AppText variant="headline">{formatReadingTitle(reading)}</AppText>
        {rmssdMs !== null && (
          <AppText color="onSurfaceVariant">
            {joinDetails([
              t('reading.variability', { rmssd: Math.round(rmssdMs) }),
              t(`measure:variability.stress.${getStressLevel(rmssdMs)}`),
            ])}
          </AppText>
        )}
        {variabilityIssue !== null && <AppText>{t(`reading.issues.${variabilityIssue}`)}</AppText>}
        <AppText color="onSurfaceVariant">
          {t('reading.measuredAt', {
            dateTime: formatRelativeDateTime(takenAt, today, utcOffsetMinutes),
          })}
        </AppText>
        {variabilityIssue === 'unevenPulse' && (
          <AppText variant="caption" color="onSurfaceVariant">
            {t('reading.excluded')}
          </AppText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});

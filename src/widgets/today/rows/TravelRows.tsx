import { millisecondsInDay } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { dismissTimeZoneNotice, type TravelGap } from '../../../features/doses/homeTime';
import { formatDuration, formatRelativeDateTime } from '../../../shared/locale/formatDateTime';
import { useCommand } from '../../../shared/services/useCommand';
import { spacing } from '../../../shared/theme/tokens';
import type { CalendarDate } from '../../../shared/time/calendarDate';
import { Button } from '../../../shared/ui/controls/Button';
import { AppText } from '../../../shared/ui/primitives/AppText';
import { HomeTimeButton } from './HomeTimeButton';
import { MedicationLine } from './MedicationLine';

/** A longer gap is given in days. */
const MAX_GAP_IN_HOURS_MS = 3 * millisecondsInDay;

export const TravelIntroRow = () => {
  const { t } = useTranslation('today');
  const dismissCommand = useCommand(dismissTimeZoneNotice);
  return (
    <View style={styles.intro}>
      <AppText color="onSurfaceVariant">{t('travel.text')}</AppText>
      <Button
        variant="neutral"
        label={t('travel.dismiss')}
        onPress={() => dismissCommand.mutate()}
      />
    </View>
  );
};

type TravelGapRowProps = {
  gap: TravelGap;
  today: CalendarDate;
};

export const TravelGapRow = ({ gap, today }: TravelGapRowProps) => {
  const { t } = useTranslation('today');
  const { medication, nextDoseAt, gapMs, canKeepHomeTime } = gap;
  const keepsHomeTime = medication.homeTimeZone !== null;

  return (
    <>
      <MedicationLine medication={medication}>
        <AppText variant="caption" color="onSurfaceVariant">
          {t('travel.nextDose', { dateTime: formatRelativeDateTime(nextDoseAt, today) })}
        </AppText>
        {gapMs !== null && (
          <AppText variant="label">
            {gapMs > MAX_GAP_IN_HOURS_MS
              ? t('travel.gapInDays', { count: Math.round(gapMs / millisecondsInDay) })
              : t('travel.gap', { duration: formatDuration(gapMs) })}
          </AppText>
        )}
      </MedicationLine>
      {(canKeepHomeTime || keepsHomeTime) && <HomeTimeButton medication={medication} />}
    </>
  );
};

const styles = StyleSheet.create({
  intro: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});

import { clamp } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  forecastStock,
  isStockLow,
  type StockForecast,
} from '../../../features/doses/stockForecast';
import { formatAmount } from '../../../features/medications/amounts';
import type { Medication } from '../../../features/medications/medication';
import type { CourseState } from '../../../features/prescriptions/courseStates';
import { formatRelativeDate } from '../../../shared/locale/formatDateTime';
import { radii, spacing } from '../../../shared/theme/tokens';
import { useAppTheme } from '../../../shared/theme/useAppTheme';
import { countDaysBetween, type CalendarDate } from '../../../shared/time/calendarDate';
import { AppText } from '../../../shared/ui/primitives/AppText';

/** The bar is full with this many days left, or this many doses where none is scheduled. */
const FULL_SUPPLY_COUNT = 30;
const BAR_HEIGHT = 4;

const countSupplyDays = (forecast: StockForecast, today: CalendarDate): number =>
  forecast.kind === 'runsOut' ? countDaysBetween(today, forecast.date) : FULL_SUPPLY_COUNT;

type StockSummaryProps = {
  medication: Medication;
  stockCount: number;
  /** Undefined while it loads, and for an archived medication. */
  course: CourseState | undefined;
  today: CalendarDate;
};

export const StockSummary = ({ medication, stockCount, course, today }: StockSummaryProps) => {
  const { t } = useTranslation('medications');
  const { colors } = useAppTheme();
  const { forecast, isLow } = useMemo(
    () => ({
      forecast: course && forecastStock(course.facts, course.loadedAt),
      isLow: course && isStockLow(course.facts, course.loadedAt),
    }),
    [course],
  );
  const amount = formatAmount(stockCount, medication.doseUnit);
  const textColor = isLow ? 'warning' : 'onSurfaceVariant';
  const supplyCount = forecast
    ? countSupplyDays(forecast, today)
    : stockCount / medication.doseAmount;
  const fillStyle = {
    width: `${100 * clamp(supplyCount / FULL_SUPPLY_COUNT, 0, 1)}%`,
    backgroundColor: isLow ? colors.warning : colors.primary,
  } as const;

  return (
    <View style={styles.summary}>
      <View style={styles.texts}>
        <AppText variant="label" color={textColor} style={styles.text}>
          {stockCount === 0
            ? t('stock.empty')
            : t(isLow ? 'stock.low' : 'stock.remaining', { amount })}
        </AppText>
        {forecast && stockCount > 0 && (
          <AppText variant="caption" color={textColor} style={styles.text}>
            {forecast.kind === 'runsOut'
              ? t('stock.runsOut', { date: formatRelativeDate(forecast.date, today) })
              : t(`stock.${forecast.kind}`)}
          </AppText>
        )}
      </View>
      {medication.status === 'active' && !course?.isFinished && (
        <View style={[styles.track, { backgroundColor: colors.surfaceContainerHighest }]}>
          {course && <View style={[styles.fill, fillStyle]} />}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, marginTop: spacing.sm },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  text: { maxWidth: '100%' },
  track: { height: BAR_HEIGHT, borderRadius: radii.full },
  fill: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: radii.full },
});

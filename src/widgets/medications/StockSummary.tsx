import { clamp } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StockForecast } from '../../features/doses/forecastStock';
import { useStockForecast } from '../../features/doses/useStockForecast';
import { formatAmount } from '../../features/medications/amounts';
import { isStockLow, type Medication } from '../../features/medications/medication';
import { formatRelativeDate } from '../../shared/locale/formatDateTime';
import { radii, spacing } from '../../shared/theme/tokens';
import { tones } from '../../shared/theme/tones';
import { useAppTheme } from '../../shared/theme/useAppTheme';
import { countDaysBetween, type CalendarDate } from '../../shared/time/calendarDate';
import { useToday } from '../../shared/time/useNow';
import { AppText } from '../../shared/ui/primitives/AppText';

/** The supply at which the pill is drawn full. */
const FULL_SUPPLY_DAY_COUNT = 30;

const getFillPercent = (forecast: StockForecast | null, today: CalendarDate): number =>
  forecast?.kind === 'runsOut'
    ? 100 * clamp(countDaysBetween(today, forecast.date) / FULL_SUPPLY_DAY_COUNT, 0, 1)
    : 100;

type StockSummaryProps = {
  medication: Medication;
  stockCount: number;
};

export const StockSummary = ({ medication, stockCount }: StockSummaryProps) => {
  const { t } = useTranslation('medications');
  const { colors } = useAppTheme();
  const today = useToday();
  const { data: forecast = null } = useStockForecast(medication.id);
  const isEmpty = stockCount === 0;
  const isLow = isEmpty || isStockLow(medication);
  const { foreground, container } = tones[isLow ? 'warning' : 'primary'];
  const amount = formatAmount(stockCount, medication.doseUnit);
  const fillWidth = `${isEmpty ? 0 : getFillPercent(forecast, today)}%` as const;

  return (
    <View style={[styles.pill, { backgroundColor: colors.surfaceContainerHigh }]}>
      <View style={[styles.fill, { width: fillWidth, backgroundColor: colors[container] }]} />
      <AppText variant="label" color={foreground}>
        {isEmpty ? t('stock.empty') : t(isLow ? 'stock.low' : 'stock.remaining', { amount })}
      </AppText>
      {forecast && !isEmpty && (
        <AppText variant="caption" color={foreground}>
          {forecast.kind === 'runsOut'
            ? t('stock.runsOut', { date: formatRelativeDate(forecast.date, today) })
            : t(`stock.${forecast.kind}`)}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.cell,
    overflow: 'hidden',
  },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0 },
});

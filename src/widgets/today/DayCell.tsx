import { getISODay } from 'date-fns/getISODay';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDate, formatWeekday } from '../../shared/locale/formatDateTime';
import { radii, sizes, spacing } from '../../shared/theme/tokens';
import { useAppTheme } from '../../shared/theme/useAppTheme';
import { getStartOfDate, type CalendarDate } from '../../shared/time/calendarDate';
import { AppPressable } from '../../shared/ui/primitives/AppPressable';
import { AppText } from '../../shared/ui/primitives/AppText';

/** Seven cells share the screen's width, so their text cannot grow further. */
const MAX_FONT_SCALE = 1.4;
const DOT_SIZE = 5;

type DayCellProps = {
  date: CalendarDate;
  isToday: boolean;
  isSelected: boolean;
  hasDoses: boolean;
  onPress: () => void;
};

export const DayCell = ({ date, isToday, isSelected, hasDoses, onPress }: DayCellProps) => {
  const { t } = useTranslation('today');
  const { colors } = useAppTheme();
  const day = new Date(getStartOfDate(date));
  const dateLabel = formatDate(date, 'long');
  const cellColors = {
    backgroundColor: isSelected ? colors.primary : colors.surfaceContainerLow,
    borderColor: isSelected || isToday ? colors.primary : colors.surfaceContainerLow,
  };

  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      aria-label={hasDoses ? t('week.dayWithDoses', { date: dateLabel }) : dateLabel}
      onPress={onPress}
      style={styles.day}
    >
      <AppText
        variant="caption"
        color="onSurfaceVariant"
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatWeekday(getISODay(day), 'short')}
      </AppText>
      <View style={[styles.cell, cellColors]}>
        {hasDoses && (
          <View
            style={[
              styles.dot,
              { backgroundColor: isSelected ? colors.onPrimary : colors.primary },
            ]}
          />
        )}
        <AppText
          variant="name"
          color={isSelected ? 'onPrimary' : 'onSurface'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {day.getDate()}
        </AppText>
      </View>
    </AppPressable>
  );
};

const styles = StyleSheet.create({
  day: { flex: 1, gap: spacing.xs },
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginHorizontal: 3,
    borderRadius: radii.cell,
    borderWidth: 1.5,
  },
  dot: {
    position: 'absolute',
    top: spacing.xs,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.full,
  },
});

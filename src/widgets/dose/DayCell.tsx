import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Minus from 'lucide-react-native/icons/minus';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DayMark } from '../../features/doses/day/dayCounts';
import { formatDate, formatWeekday } from '../../shared/locale/formatDateTime';
import { radii, sizes } from '../../shared/theme/tokens';
import { tones } from '../../shared/theme/tones';
import { useAppTheme } from '../../shared/theme/useAppTheme';
import { getIsoWeekday, getStartOfDate, type CalendarDate } from '../../shared/time/calendarDate';
import { useIsLargeText } from '../../shared/ui/accessibility/useIsLargeText';
import { AppPressable } from '../../shared/ui/primitives/AppPressable';
import { AppText } from '../../shared/ui/primitives/AppText';
import { Icon } from '../../shared/ui/primitives/Icon';

/** Seven cells share the screen's width, so their text cannot grow further. */
const MAX_FONT_SCALE = 1.4;
const MARK_SIZE = 14;
const DOT_SIZE = 5;

const MARK_STYLES = {
  taken: { tone: 'success', icon: Check },
  missed: { tone: 'error', icon: CircleAlert },
  skipped: { tone: 'neutral', icon: Minus },
  paused: { tone: 'secondary', icon: CirclePause },
  pending: { tone: 'primary', icon: null },
} as const;

type WeekdayLabelProps = {
  weekday: number;
};

export const WeekdayLabel = ({ weekday }: WeekdayLabelProps) => {
  const isLargeText = useIsLargeText();
  const name = formatWeekday(weekday, 'short');
  return (
    <AppText
      variant="caption"
      color="onSurfaceVariant"
      isCentered
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {isLargeText ? name.charAt(0) : name}
    </AppText>
  );
};

type DayCellProps = {
  date: CalendarDate;
  mark: DayMark | 'paused' | null;
  isToday: boolean;
  isSelected: boolean;
  hasWeekdayLabel?: boolean;
  onSelect: (date: CalendarDate) => void;
};

export const DayCell = memo(
  ({ date, mark, isToday, isSelected, hasWeekdayLabel = false, onSelect }: DayCellProps) => {
    const { t } = useTranslation('today');
    const { colors } = useAppTheme();
    const day = new Date(getStartOfDate(date));
    const dateLabel = formatDate(date, 'long');
    const { tone, icon } = MARK_STYLES[mark ?? 'pending'];
    const markColor = isSelected ? 'onPrimary' : tones[tone].foreground;
    const unselectedColor = mark === 'missed' ? colors.errorContainer : colors.surfaceContainerLow;
    const cellColors = {
      backgroundColor: isSelected ? colors.primary : unselectedColor,
      borderColor: isSelected || isToday ? colors.primary : unselectedColor,
    };

    return (
      <AppPressable
        role="radio"
        aria-checked={isSelected}
        aria-label={mark ? t(`week.marks.${mark}`, { date: dateLabel }) : dateLabel}
        onPress={() => onSelect(date)}
        style={styles.day}
      >
        {hasWeekdayLabel && <WeekdayLabel weekday={getIsoWeekday(date)} />}
        <View style={[styles.cell, cellColors]}>
          <AppText
            variant="name"
            color={isSelected ? 'onPrimary' : 'onSurface'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {day.getDate()}
          </AppText>
          <View style={styles.mark}>
            {icon && <Icon icon={icon} color={markColor} size={MARK_SIZE} />}
            {mark === 'pending' && (
              <View style={[styles.dot, { backgroundColor: colors[markColor] }]} />
            )}
          </View>
        </View>
      </AppPressable>
    );
  },
);

const styles = StyleSheet.create({
  day: { flex: 1, minHeight: sizes.touchTarget },
  cell: {
    alignItems: 'center',
    marginHorizontal: 2,
    paddingVertical: 3,
    borderRadius: radii.cell,
    borderWidth: 1.5,
  },
  mark: { height: MARK_SIZE, justifyContent: 'center' },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.full },
});

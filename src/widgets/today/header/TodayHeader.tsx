import { StyleSheet, View } from 'react-native';

import type { DayOverview } from '../../../features/doses/day/dayOverview';
import {
  addCalendarDays,
  toCalendarDate,
  type CalendarDate,
} from '../../../shared/time/calendarDate';
import { useNow } from '../../../shared/time/useNow';
import { useIsLargeText } from '../../../shared/ui/accessibility/useIsLargeText';
import { GradientHeader } from '../../../shared/ui/layout/GradientHeader';
import { AppText } from '../../../shared/ui/primitives/AppText';
import type { PinnedDoses } from '../pinnedDoses';
import type { DayShortcut } from '../useDayNavigation';
import { DatePickerButton } from './DatePickerButton';
import { describeDay } from './describeDay';
import { HeaderRow } from './headerParts';
import { HeaderShortcuts } from './HeaderShortcuts';
import { TodayToolbar } from './TodayToolbar';
import { WeekToolbar } from './WeekToolbar';

type TodayHeaderProps = {
  /** Absent while it loads, and without medications. */
  overview: DayOverview | undefined;
  pinnedDoses: PinnedDoses;
  selectedDate: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
  onOpenShortcut: (shortcut: DayShortcut) => void;
};

/** Its height stays the same after an answer, so that the rows below it do not move. */
export const TodayHeader = ({
  overview,
  pinnedDoses,
  selectedDate,
  onSelectDate,
  onOpenShortcut,
}: TodayHeaderProps) => {
  const now = useNow();
  const today = toCalendarDate(now);
  const yesterday = addCalendarDays(today, -1);
  const lineCount = useIsLargeText() ? undefined : 1;
  const description = overview && describeDay(overview, now);
  const hasPinnedMiss = Object.values(pinnedDoses).some(
    dose => dose.date === yesterday && dose.state === 'missed',
  );

  return (
    <GradientHeader isCompact>
      {selectedDate === today ? (
        <TodayToolbar />
      ) : (
        <WeekToolbar selectedDate={selectedDate} onSelect={onSelectDate} />
      )}
      {description && (
        <>
          <HeaderRow>
            <View accessible role="heading" style={styles.texts}>
              <AppText
                variant="headline"
                color="onGradient"
                numberOfLines={lineCount}
                adjustsFontSizeToFit={lineCount === 1}
              >
                {description.headline}
              </AppText>
              <AppText color="onGradient" numberOfLines={lineCount}>
                {description.detail}
              </AppText>
            </View>
            <DatePickerButton selectedDate={selectedDate} onSelect={onSelectDate} />
          </HeaderRow>
          <HeaderShortcuts
            missedYesterdayCount={
              overview.missedYesterdayCount > 0 || hasPinnedMiss
                ? overview.missedYesterdayCount
                : null
            }
            hasAsNeeded={overview.asNeededSummaries.length > 0}
            onOpen={onOpenShortcut}
          />
        </>
      )}
    </GradientHeader>
  );
};

const styles = StyleSheet.create({
  texts: { flex: 1 },
});

import { daysInWeek } from 'date-fns/constants';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { addCalendarDays, type CalendarDate } from '../../../shared/time/calendarDate';
import { useToday } from '../../../shared/time/useNow';
import { Button } from '../../../shared/ui/controls/Button';
import { HeaderIconButton, HeaderRow } from './headerParts';

type WeekToolbarProps = {
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
};

/** Replaces `TodayToolbar` while another day is selected. */
export const WeekToolbar = ({ selectedDate, onSelect }: WeekToolbarProps) => {
  const { t } = useTranslation('today');
  const today = useToday();
  return (
    <HeaderRow>
      <Button
        variant="onGradient"
        isCompact
        icon={Undo2}
        label={t('week.backToToday')}
        onPress={() => onSelect(today)}
        style={styles.back}
      />
      <HeaderIconButton
        icon={ChevronLeft}
        isRepeatable
        accessibilityLabel={t('week.previous')}
        onPress={() => onSelect(addCalendarDays(selectedDate, -daysInWeek))}
      />
      <HeaderIconButton
        icon={ChevronRight}
        isRepeatable
        accessibilityLabel={t('week.next')}
        onPress={() => onSelect(addCalendarDays(selectedDate, daysInWeek))}
      />
    </HeaderRow>
  );
};

const styles = StyleSheet.create({
  back: { flexShrink: 1, marginRight: 'auto' },
});

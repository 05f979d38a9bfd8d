import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DoseChange } from '../../features/doses/commands/changeDoses';
import { applyIntakes } from '../../features/doses/day/applyIntakes';
import type { DayOverview } from '../../features/doses/day/dayOverview';
import { useAppNavigation } from '../../shared/navigation/useAppNavigation';
import { spacing } from '../../shared/theme/tokens';
import { useNow, useToday } from '../../shared/time/useNow';
import { EmptyState } from '../../shared/ui/feedback/EmptyState';
import { QueryContent } from '../../shared/ui/feedback/QueryContent';
import { StatusBarBackground } from '../../shared/ui/layout/GradientBackground';
import { Gutter } from '../../shared/ui/layout/Gutter';
import { BackupBanner } from '../data/BackupBanner';
import { TodayBanners } from './banners/TodayBanners';
import { buildDayItems } from './buildDayItems';
import type { DayItem } from './dayItems';
import { DayListItem } from './DayListItem';
import { TodayHeader } from './header/TodayHeader';
import { WeekStrip } from './header/WeekStrip';
import type { DayActions } from './useDayActions';
import type { DayNavigation } from './useDayNavigation';
import { useDayScroll } from './useDayScroll';
import { usePinnedDoses } from './usePinnedDoses';

/** By default, a card that appears above the first row would scroll the header out of view. */
const CONTENT_POSITION_OPTIONS = { disabled: true };

const ListFooter = () => (
  <Gutter>
    <BackupBanner />
  </Gutter>
);

type DayListProps = {
  overview: DayOverview | undefined;
  /** The changes that are stored, and that `overview` may not have yet. */
  unsyncedChanges: DoseChange[];
  isError: boolean;
  dayNavigation: DayNavigation;
  actions: DayActions;
  onRetry: () => unknown;
};

export const DayList = memo(
  ({ overview, unsyncedChanges, isError, dayNavigation, actions, onRetry }: DayListProps) => {
    const { t } = useTranslation('today');
    const navigation = useAppNavigation();
    const today = useToday();
    const now = useNow();
    const [isScrolled, setIsScrolled] = useState(false);
    const { date, subject, isExpandedBySection, selectDate, setSectionExpanded } = dayNavigation;
    const doses = useMemo(
      () => applyIntakes(overview?.doses ?? [], unsyncedChanges),
      [overview, unsyncedChanges],
    );
    const pinnedDoses = usePinnedDoses(doses, now);
    const items = useMemo(() => {
      const subjectDoseIds = subject?.kind === 'doses' ? subject.doseIds : [];
      const view = { now, pinnedDoses, isExpandedBySection, subjectDoseIds };
      return overview ? buildDayItems({ ...overview, doses }, view) : [];
    }, [overview, doses, now, pinnedDoses, isExpandedBySection, subject]);
    const { listRef, handleListLoad } = useDayScroll(overview?.date === date ? items : [], subject);

    const renderItem = useCallback<ListRenderItem<DayItem>>(
      ({ item }) => (
        <DayListItem
          item={item}
          today={today}
          actions={actions}
          onToggleSection={setSectionExpanded}
        />
      ),
      [today, actions, setSectionExpanded],
    );

    return (
      <>
        <FlashList
          ref={listRef}
          data={items}
          keyExtractor={item => item.key}
          getItemType={item => item.kind}
          renderItem={renderItem}
          maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
          ListHeaderComponent={
            <>
              <TodayHeader
                overview={items.length > 0 ? overview : undefined}
                pinnedDoses={pinnedDoses}
                selectedDate={date}
                onSelectDate={selectDate}
                onOpenShortcut={dayNavigation.openShortcut}
              />
              {items.length > 0 && <WeekStrip selectedDate={date} onSelect={selectDate} />}
              <TodayBanners
                flaggedIntakes={overview?.flaggedIntakes}
                isCollapsed={items.some(item => item.kind === 'groupHeader' && item.isPrimary)}
              />
            </>
          }
          ListFooterComponent={ListFooter}
          ListFooterComponentStyle={styles.footer}
          ListEmptyComponent={
            <QueryContent query={{ data: overview, isError, refetch: onRetry }}>
              {() => (
                <EmptyState
                  icon={Pill}
                  title={t('empty.title')}
                  text={t('empty.text')}
                  action={{
                    label: t('empty.action'),
                    icon: Plus,
                    onPress: () => navigation.navigate('MedicationEditor'),
                  }}
                />
              )}
            </QueryContent>
          }
          onLoad={handleListLoad}
          onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
        />
        {isScrolled && <StatusBarBackground />}
      </>
    );
  },
);

const styles = StyleSheet.create({
  footer: { paddingBottom: spacing.md },
});

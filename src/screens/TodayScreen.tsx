import { FlashList } from '@shopify/flash-list';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NamedDose } from '../features/doses/dose';
import { useDayOverview } from '../features/doses/doseHooks';
import { useAppNavigation } from '../shared/navigation/useAppNavigation';
import { spacing } from '../shared/theme/tokens';
import { useToday } from '../shared/time/useNow';
import { EmptyState } from '../shared/ui/feedback/EmptyState';
import { QueryContent } from '../shared/ui/feedback/QueryContent';
import { Gutter } from '../shared/ui/layout/Gutter';
import { ScreenStatusBar } from '../shared/ui/layout/ScreenStatusBar';
import { StatusBarBackground } from '../shared/ui/layout/StatusBarBackground';
import { DoseSheet } from '../widgets/dose/DoseSheet';
import { IntakeDialogs } from '../widgets/dose/IntakeDialogs';
import { useDoseStateActions } from '../widgets/dose/useDoseStateActions';
import { useIntakeFlow } from '../widgets/dose/useIntakeFlow';
import { buildDayItems } from '../widgets/today/buildDayItems';
import { DayListItem } from '../widgets/today/DayListItem';
import { NextDoseCard } from '../widgets/today/NextDoseCard';
import { RefillBanners } from '../widgets/today/RefillBanners';
import { TodayBanners } from '../widgets/today/TodayBanners';
import { TodayHeader } from '../widgets/today/TodayHeader';
import { useNotificationPress } from '../features/reminders/reminderHooks';
import { useScrollToNextDose } from '../widgets/today/useScrollToNextDose';
import { useSelectedDate } from '../widgets/today/useSelectedDate';
import { WeekStrip } from '../widgets/today/WeekStrip';

export const TodayScreen = () => {
  const { t } = useTranslation('today');
  const navigation = useAppNavigation();
  const today = useToday();
  const [selectedDate, selectDate] = useSelectedDate();
  const [openDose, setOpenDose] = useState<NamedDose | null>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const intakeFlow = useIntakeFlow();
  const { skipDose, snoozeDose } = useDoseStateActions();
  const overviewQuery = useDayOverview(selectedDate);
  // After a failed refresh the cached overview could show a taken dose as due.
  const overview = overviewQuery.isError ? undefined : overviewQuery.data;
  const items = useMemo(
    () => (overview ? buildDayItems(overview, {}, today) : []),
    [overview, today],
  );
  const { listRef, handleListLoad, scrollToNextDose } = useScrollToNextDose(
    items,
    overview?.nextDoses[0]?.id,
  );

  // A sheet or a question left open for another dose could be mistaken for the reminded one.
  useNotificationPress(() => {
    setOpenDose(null);
    intakeFlow.finishFlow();
  });

  return (
    <View style={styles.screen}>
      <ScreenStatusBar barStyle="light-content" />
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={item => item.key}
        getItemType={item => item.kind}
        renderItem={({ item }) => (
          <DayListItem
            item={item}
            onOpen={setOpenDose}
            onTake={intakeFlow.takeDose}
            onSkip={skipDose}
            onSnooze={snoozeDose}
            onTakeAsNeeded={intakeFlow.submitRequest}
            onLogAsNeeded={intakeFlow.openForm}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <TodayHeader>
              {overview && overview.medications.length > 0 && (
                <NextDoseCard nextDoses={overview.nextDoses} onShowDose={scrollToNextDose} />
              )}
            </TodayHeader>
            <TodayBanners overview={overview} />
            {overview && overview.medications.length > 0 && (
              <WeekStrip selectedDate={selectedDate} onSelect={selectDate} />
            )}
          </View>
        }
        ListFooterComponent={
          <Gutter>
            <RefillBanners medications={overview?.lowStockMedications ?? []} />
          </Gutter>
        }
        ListFooterComponentStyle={styles.footer}
        ListEmptyComponent={
          <QueryContent query={overviewQuery}>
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
      {openDose && <DoseSheet doseId={openDose.id} onClose={() => setOpenDose(null)} />}
      <IntakeDialogs flow={intakeFlow} />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { gap: spacing.xs },
  footer: { paddingBottom: spacing.md },
});

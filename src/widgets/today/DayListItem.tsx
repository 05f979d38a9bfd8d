import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../shared/theme/tokens';
import { useAppTheme } from '../../shared/theme/useAppTheme';
import type { CalendarDate } from '../../shared/time/calendarDate';
import { AppText } from '../../shared/ui/primitives/AppText';
import { RefillBanners } from './banners/RefillBanners';
import type { CardRow, CardRowOf, DayItem, Section } from './dayItems';
import { ActionDoseRow } from './rows/ActionDoseRow';
import { AsNeededRow } from './rows/AsNeededRow';
import { CompactDoseRow } from './rows/CompactDoseRow';
import { DoseGroupHeader } from './rows/DoseGroupHeader';
import { MessageRow } from './rows/MessageRow';
import { NoticeRow } from './rows/NoticeRow';
import { SectionToggle } from './rows/SectionToggle';
import { TravelGapRow, TravelIntroRow } from './rows/TravelRows';
import type { DayActions } from './useDayActions';

type RowProps = {
  today: CalendarDate;
  actions: DayActions;
  onToggleSection: (section: Section, isExpanded: boolean) => void;
};

const CardHeading = ({ row }: { row: CardRowOf<'heading'> }) => {
  const { t } = useTranslation('today');
  return (
    <AppText role="heading" variant="title" style={styles.heading}>
      {t(`headings.${row.title}`)}
    </AppText>
  );
};

const CardRowContent = ({ row, today, actions, onToggleSection }: RowProps & { row: CardRow }) => {
  switch (row.kind) {
    case 'sectionToggle':
      return <SectionToggle row={row} onToggle={onToggleSection} />;
    case 'heading':
      return <CardHeading row={row} />;
    case 'message':
      return <MessageRow row={row} />;
    case 'groupHeader':
      return <DoseGroupHeader row={row} today={today} actions={actions} />;
    case 'compactDose':
      return <CompactDoseRow row={row} today={today} onOpen={actions.openDose} />;
    case 'actionDose':
      return <ActionDoseRow row={row} today={today} actions={actions} />;
    case 'asNeeded':
      return <AsNeededRow summary={row.summary} today={today} actions={actions} />;
    case 'notice':
      return <NoticeRow medication={row.medication} today={today} />;
    case 'travelIntro':
      return <TravelIntroRow />;
    case 'travelGap':
      return <TravelGapRow gap={row.gap} today={today} />;
  }
};

const DayItemContent = ({ item, ...props }: RowProps & { item: DayItem }) => {
  const { colors } = useAppTheme();
  if (item.kind === 'refills') {
    return (
      <RefillBanners
        medications={item.medications}
        isCollapsed={item.isCollapsed}
        onRefill={props.actions.openRefill}
      />
    );
  }
  return (
    <View
      style={[
        { backgroundColor: colors.surfaceContainerLow },
        item.isFirst && styles.cardTop,
        item.isLast && styles.cardBottom,
        item.isLast && item.kind !== 'sectionToggle' && styles.bottomPadding,
      ]}
    >
      <CardRowContent row={item} {...props} />
    </View>
  );
};

/** Items are rebuilt after every write, so they are compared by value. */
export const DayListItem = memo(DayItemContent, isEqual);

const styles = StyleSheet.create({
  cardTop: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  cardBottom: {
    marginBottom: spacing.sm,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  bottomPadding: { paddingBottom: spacing.sm },
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
});

import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { canSkip, type NamedDose, type ProjectedDose } from '../../features/doses/dose';
import { spacing } from '../../shared/theme/tokens';
import type { CalendarDate } from '../../shared/time/calendarDate';
import { useNow, useToday } from '../../shared/time/useNow';
import { DayGroupHeader } from '../../shared/ui/lists/DayGroupHeader';
import { DayGroupSegment } from '../../shared/ui/lists/DayGroupSegment';
import { Divider } from '../../shared/ui/lists/Divider';
import { GroupHeader } from '../../shared/ui/lists/GroupHeader';
import { AppText } from '../../shared/ui/primitives/AppText';
import { DoseRow } from '../dose/DoseRow';
import { createUnscheduledRequest, type IntakeRequest } from '../dose/intakeRequest';
import { AsNeededRow } from './AsNeededRow';
import type { CardRow, DayItem } from './buildDayItems';
import { DoseCardFooter } from './DoseCardFooter';
import { TakeAllRow } from './TakeAllRow';

type DayActions = {
  onOpen: (dose: NamedDose) => void;
  onTake: (dose: ProjectedDose) => void;
  onSkip: (dose: NamedDose) => void;
  onSnooze: (dose: NamedDose) => void;
  onTakeAsNeeded: (request: IntakeRequest) => void;
  onLogAsNeeded: (request: IntakeRequest) => void;
};

const DateHeader = ({ date, doses }: { date: CalendarDate; doses: ProjectedDose[] }) => {
  const { t } = useTranslation('today');
  const isFuture = date > useToday();
  const count = doses.length;
  const takenCount = doses.filter(dose => dose.state === 'taken').length;
  const countText = isFuture ? t('doseCount', { count }) : t('takenCount', { takenCount, count });
  return <DayGroupHeader date={date} countText={count > 0 ? countText : undefined} />;
};

type CardRowContentProps = DayActions & {
  row: CardRow;
};

const CardRowContent = ({ row, ...actions }: CardRowContentProps) => {
  const { t } = useTranslation('today');
  const now = useNow();
  switch (row.kind) {
    case 'dose': {
      const { dose } = row;
      const footer = canSkip(dose, now) && (
        <DoseCardFooter
          dose={dose}
          onTake={() => actions.onTake(dose)}
          onSkip={() => actions.onSkip(dose)}
          onSnooze={() => actions.onSnooze(dose)}
        />
      );
      return (
        <DoseRow dose={dose} note={row.note} onPress={() => actions.onOpen(dose)} footer={footer} />
      );
    }
    case 'takeAll':
      return <TakeAllRow scheduledAt={row.scheduledAt} doses={row.doses} />;
    case 'asNeeded': {
      const request = createUnscheduledRequest(row.summary.medication.id, {
        ...row.summary.medication,
        doseAmount: row.summary.amount,
      });
      return (
        <AsNeededRow
          summary={row.summary}
          note={row.note}
          onTakeNow={() => actions.onTakeAsNeeded(request)}
          onLogOther={() => actions.onLogAsNeeded(request)}
        />
      );
    }
    case 'noDoses':
      return (
        <AppText color="onSurfaceVariant" isCentered style={styles.noDoses}>
          {t(row.isToday ? 'noDosesToday' : 'noDoses')}
        </AppText>
      );
  }
};

const DayItemContent = ({ item, ...actions }: DayActions & { item: DayItem }) => {
  const { t } = useTranslation('today');
  if (item.kind === 'dateHeader') {
    return <DateHeader date={item.date} doses={item.countedDoses} />;
  }
  if (item.kind === 'asNeededHeader') {
    return <GroupHeader title={t('asNeeded.title')} />;
  }
  return (
    <View style={item.isLast && styles.lastRow}>
      <DayGroupSegment isFirst={item.isFirst} isLast={item.isLast}>
        {item.hasDivider && !item.isFirst && <Divider />}
        <CardRowContent row={item} {...actions} />
      </DayGroupSegment>
    </View>
  );
};

/** Items are rebuilt after every write, so they are compared by value. */
export const DayListItem = memo(DayItemContent, isEqual);

const styles = StyleSheet.create({
  noDoses: { padding: spacing.xl },
  lastRow: { paddingBottom: spacing.lg },
});

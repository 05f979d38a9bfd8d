import Archive from 'lucide-react-native/icons/archive';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeChangeLog } from '../../features/medications/describeChangeLog';
import type { MedicationPeriods } from '../../features/medications/medicationPeriods';
import { spacing } from '../../shared/theme/tokens';
import { useToday } from '../../shared/time/useNow';
import { Button } from '../../shared/ui/controls/Button';
import { Card } from '../../shared/ui/layout/Card';
import { AppText } from '../../shared/ui/primitives/AppText';
import { Icon } from '../../shared/ui/primitives/Icon';

const ENTRIES_PER_PAGE = 10;

const KIND_ICONS = {
  added: { icon: CirclePlus, color: 'success' },
  change: { icon: Pencil, color: 'primary' },
  comingChange: { icon: CalendarClock, color: 'primary' },
  pause: { icon: CirclePause, color: 'secondary' },
  comingPause: { icon: CirclePause, color: 'secondary' },
  archive: { icon: Archive, color: 'onSurfaceVariant' },
} as const;

type ChangeLogCardProps = {
  periods: MedicationPeriods;
};

export const ChangeLogCard = ({ periods }: ChangeLogCardProps) => {
  const { t } = useTranslation('history');
  const today = useToday();
  const [visibleCount, setVisibleCount] = useState(ENTRIES_PER_PAGE);
  const entries = describeChangeLog(periods, today, visibleCount);
  const totalCount = periods.regimenPeriods.length + periods.pausePeriods.length;

  return (
    <Card title={t('changes.title')} style={styles.card}>
      {entries.map(({ key, kind, dateText, lines }) => (
        <View key={key} accessible style={styles.entry}>
          <Icon {...KIND_ICONS[kind]} />
          <View style={styles.texts}>
            <View style={styles.heading}>
              <AppText variant="name">{t(`changes.kinds.${kind}`)}</AppText>
              <AppText variant="caption" color="onSurfaceVariant" style={styles.date}>
                {dateText}
              </AppText>
            </View>
            {lines.map((line, index) => (
              <AppText key={index} variant="caption">
                {line}
              </AppText>
            ))}
          </View>
        </View>
      ))}
      {totalCount > visibleCount && (
        <Button
          variant="text"
          label={t('changes.showEarlier')}
          onPress={() => setVisibleCount(visibleCount + ENTRIES_PER_PAGE)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  entry: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  date: { maxWidth: '100%' },
});

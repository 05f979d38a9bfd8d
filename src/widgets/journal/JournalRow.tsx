import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { JournalEntry } from '../../features/journal/journalEntry';
import { i18n } from '../../shared/i18n/i18n';
import { spacing } from '../../shared/theme/tokens';
import { DayGroupSegment } from '../../shared/ui/lists/DayGroup';
import { Divider } from '../../shared/ui/lists/Divider';
import { DoseRow } from '../dose/DoseRow';
import { JournalNoteRow } from './JournalNoteRow';
import { JournalReadingRow } from './JournalReadingRow';

type JournalRowProps = {
  entry: JournalEntry;
  isFirst: boolean;
  isLast: boolean;
  /** The earliest intake after the current time, if there is one. */
  futureIntakeAt?: number;
  onOpen: (entry: JournalEntry) => void;
};

const JournalRowContent = ({
  entry,
  isFirst,
  isLast,
  futureIntakeAt = Infinity,
  onOpen,
}: JournalRowProps) => {
  const isFutureIntake =
    entry.kind === 'dose' &&
    entry.dose.state === 'taken' &&
    (entry.dose.actedAt ?? 0) >= futureIntakeAt;
  const handlePress = () => onOpen(entry);
  return (
    <View style={isLast && styles.lastRow}>
      <DayGroupSegment isFirst={isFirst} isLast={isLast}>
        {!isFirst && <Divider />}
        {entry.kind === 'dose' && (
          <DoseRow
            dose={entry.dose}
            hasWarning={isFutureIntake}
            stateLabel={isFutureIntake ? i18n.t('journal:futureIntake.label') : undefined}
            onPress={handlePress}
          />
        )}
        {entry.kind === 'reading' && (
          <JournalReadingRow reading={entry.reading} onPress={handlePress} />
        )}
        {entry.kind === 'note' && <JournalNoteRow note={entry.note} onPress={handlePress} />}
      </DayGroupSegment>
    </View>
  );
};

export const JournalRow = memo(JournalRowContent);

const styles = StyleSheet.create({
  lastRow: { paddingBottom: spacing.lg },
});

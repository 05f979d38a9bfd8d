import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { JournalEntry } from '../../features/journal/journalEntry';
import { spacing } from '../../shared/theme/tokens';
import { DayGroupSegment } from '../../shared/ui/lists/DayGroupSegment';
import { Divider } from '../../shared/ui/lists/Divider';
import { JournalDoseRow } from './JournalDoseRow';
import { JournalNoteRow } from './JournalNoteRow';
import { JournalReadingRow } from './JournalReadingRow';

type JournalRowProps = {
  entry: JournalEntry;
  isFirst: boolean;
  isLast: boolean;
  onOpen: (entry: JournalEntry) => void;
};

const JournalRowContent = ({ entry, isFirst, isLast, onOpen }: JournalRowProps) => {
  const handlePress = () => onOpen(entry);
  return (
    <View style={isLast && styles.lastRow}>
      <DayGroupSegment isFirst={isFirst} isLast={isLast}>
        {!isFirst && <Divider />}
        {entry.kind === 'dose' && <JournalDoseRow dose={entry.dose} onPress={handlePress} />}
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

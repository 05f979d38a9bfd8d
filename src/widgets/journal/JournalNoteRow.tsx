import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';

import type { JournalNote } from '../../features/journal/journalEntry';
import { MOOD_RATINGS } from '../../features/notes/noteSchemas';
import { formatTime } from '../../shared/locale/formatDateTime';
import { Avatar } from '../../shared/ui/avatars/Avatar';
import { TimelineRow } from '../../shared/ui/lists/TimelineRow';
import { formatExcerpt, joinDetails } from './entryText';

const TEXT_LINE_LIMIT = 3;

type JournalNoteRowProps = {
  note: JournalNote;
  onPress: () => void;
};

export const JournalNoteRow = ({ note, onPress }: JournalNoteRowProps) => {
  const { t } = useTranslation(['journal', 'notes']);
  const mood = MOOD_RATINGS.find(rating => rating === note.mood);

  return (
    <TimelineRow
      time={formatTime(note.createdAt)}
      stateLabel={t(`notes:types.${note.type}`)}
      tone="secondary"
      title={formatExcerpt(note.text)}
      titleLineLimit={TEXT_LINE_LIMIT}
      detail={joinDetails([
        mood !== undefined && t('note.mood', { word: t(`notes:moods.rating${mood}`) }),
        note.medicationName,
        note.readingBpm !== null && t('note.reading', { bpm: note.readingBpm }),
      ])}
      avatar={<Avatar icon={NotebookPen} color="indigo" />}
      onPress={onPress}
    />
  );
};

import { compact } from 'es-toolkit';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';

import type { JournalNote } from '../../features/journal/journalEntry';
import { formatTime } from '../../shared/locale/formatDateTime';
import { joinDetails } from '../../shared/locale/formatList';
import { Avatar } from '../../shared/ui/avatars/Avatar';
import { TimelineRow } from '../../shared/ui/lists/TimelineRow';
import { formatExcerpt, formatMood, formatNoteMedication } from './entryText';

const TEXT_LINE_LIMIT = 3;

type JournalNoteRowProps = {
  note: JournalNote;
  onPress: () => void;
};

export const JournalNoteRow = ({ note, onPress }: JournalNoteRowProps) => {
  const { t } = useTranslation(['journal', 'notes']);
  // A note without text has a mood, which is then its title.
  const [title = '', moodDetail] = compact([formatExcerpt(note.text), formatMood(note)]);

  return (
    <TimelineRow
      time={formatTime(note.createdAt, note.utcOffsetMinutes)}
      stateLabel={t(`notes:types.${note.type}`)}
      tone="secondary"
      title={title}
      titleLineLimit={TEXT_LINE_LIMIT}
      detail={joinDetails([
        moodDetail,
        formatNoteMedication(note),
        note.readingBpm !== null && t('note.reading', { bpm: note.readingBpm }),
      ])}
      avatar={<Avatar icon={NotebookPen} color="indigo" />}
      onPress={onPress}
    />
  );
};

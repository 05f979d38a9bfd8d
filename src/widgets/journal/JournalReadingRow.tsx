import { compact } from 'es-toolkit';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useTranslation } from 'react-i18next';

import type { JournalReading } from '../../features/journal/journalEntry';
import { formatTime } from '../../shared/locale/formatDateTime';
import { joinDetails } from '../../shared/locale/formatList';
import { Avatar } from '../../shared/ui/avatars/Avatar';
import { TimelineRow } from '../../shared/ui/lists/TimelineRow';
import { formatExcerpt, formatMood, formatNoteMedication, formatReadingTitle } from './entryText';

type JournalReadingRowProps = {
  reading: JournalReading;
  onPress: () => void;
};

export const JournalReadingRow = ({ reading, onPress }: JournalReadingRowProps) => {
  const { t } = useTranslation(['journal', 'measure']);
  const { context, note, rmssdMs, takenAt, utcOffsetMinutes, variabilityIssue } = reading;
  const detailLines = compact([
    rmssdMs !== null && t('reading.variability', { rmssd: Math.round(rmssdMs) }),
    variabilityIssue !== null && t(`reading.issues.${variabilityIssue}`),
    note?.text && t('reading.note', { text: formatExcerpt(note.text) }),
    note && joinDetails([formatMood(note), formatNoteMedication(note)]),
  ]);

  return (
    <TimelineRow
      time={formatTime(takenAt, utcOffsetMinutes)}
      stateLabel={joinDetails([t('reading.label'), t(`measure:contexts.${context}`)])}
      tone="tertiary"
      title={formatReadingTitle(reading)}
      detail={detailLines.join('\n')}
      avatar={<Avatar icon={HeartPulse} color="magenta" />}
      onPress={onPress}
    />
  );
};

import type { JournalReading } from '../../features/journal/journalEntry';
import { formatMedicationLabel } from '../../features/medications/medication';
import type { NamedNote } from '../../features/notes/noteQueries';
import { MOOD_RATINGS } from '../../features/notes/noteSchemas';
import { i18n } from '../../shared/i18n/i18n';
import { joinDetails } from '../../shared/locale/formatList';

const MAX_EXCERPT_LENGTH = 70;

/** Formats the rate with its zone, such as "98 BPM · Zone 2". */
export const formatReadingTitle = ({ bpm, zone }: JournalReading): string =>
  joinDetails([
    i18n.t('journal:reading.bpm', { bpm }),
    zone !== null && i18n.t('measure:zone.number', { zone }),
  ]);

/** Returns the start of `text` without line breaks. It also bounds the accessible name of a row. */
export const formatExcerpt = (text: string): string => {
  const characters = [...text.replace(/\s+/g, ' ')];
  const excerpt = characters.slice(0, MAX_EXCERPT_LENGTH).join('');
  return characters.length > MAX_EXCERPT_LENGTH ? `${excerpt.trimEnd()}…` : excerpt;
};

/** Formats the rating as "Feeling: Good". Returns null without one. */
export const formatMood = ({ mood }: NamedNote): string | null => {
  const rating = MOOD_RATINGS.find(value => value === mood);
  return rating
    ? i18n.t('journal:note.mood', { word: i18n.t(`notes:moods.rating${rating}`) })
    : null;
};

export const formatNoteMedication = ({
  medicationName,
  medicationStrength,
}: NamedNote): string | null =>
  medicationName === null ? null : formatMedicationLabel(medicationName, medicationStrength);

import { compact } from 'es-toolkit';

import { i18n } from '../../../shared/i18n/i18n';
import { formatFullDate, formatTime } from '../../../shared/locale/formatDateTime';
import type { SectionContent, SectionInput } from './reportContent';

/** Bounds the page count, and with it the time and memory that a phone needs for the report. */
const MAX_NOTE_COUNT = 500;

const listLatestNotes = async ({ database, range }: SectionInput) => {
  const query = database
    .selectFrom('note')
    .where('date', '>=', range.firstDate)
    .where('date', '<=', range.lastDate);
  const { totalCount } = await query
    .select(({ fn }) => fn.countAll<number>().as('totalCount'))
    .executeTakeFirstOrThrow();
  const notes = await query
    .leftJoin('medication', 'medication.id', 'note.medicationId')
    .select(['date', 'note.createdAt', 'type', 'text', 'mood', 'medication.name as medicationName'])
    .orderBy('date', 'desc')
    .orderBy('note.createdAt', 'desc')
    .limit(MAX_NOTE_COUNT)
    .execute();
  return { notes, totalCount };
};

const describeNoteCount = (totalCount: number): string | undefined => {
  if (totalCount > MAX_NOTE_COUNT) {
    return i18n.t('report:pdf.notes.truncated', { listedCount: MAX_NOTE_COUNT, totalCount });
  }
  return totalCount === 0 ? i18n.t('report:pdf.notes.empty') : undefined;
};

export const getNotesSection = async (input: SectionInput): Promise<SectionContent> => {
  const { notes, totalCount } = await listLatestNotes(input);
  return {
    title: i18n.t('report:pdf.notes.title'),
    description: describeNoteCount(totalCount),
    table: {
      columns: [
        { title: i18n.t('report:pdf.notes.date'), width: 14 },
        { title: i18n.t('report:pdf.notes.subject'), width: 23 },
        { title: i18n.t('report:pdf.notes.text'), width: 63 },
      ],
      rows: notes.map(({ date, createdAt, type, text, mood, medicationName }) => ({
        cells: [
          [formatFullDate(date), formatTime(createdAt)].join('\n'),
          compact([
            i18n.t(`notes:types.${type}`),
            mood !== null && i18n.t('report:pdf.notes.mood', { mood }),
            medicationName,
          ]).join('\n'),
          text,
        ],
      })),
    },
  };
};

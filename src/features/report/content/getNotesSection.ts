import { compact } from 'es-toolkit';

import { i18n } from '../../../shared/i18n/i18n';
import {
  formatFullDate,
  formatFullDateTime,
  formatTime,
} from '../../../shared/locale/formatDateTime';
import { selectNamedNotes } from '../../notes/noteQueries';
import type { Row, SectionContent } from '../documentContent';
import type { SectionInput } from '../reportOptions';
import { formatMedicationCell } from './formatValues';

/** Bounds the page count, and with it the time and memory that a phone needs for the report. */
const MAX_NOTE_COUNT = 500;

const countNotes = async ({ database, range }: SectionInput): Promise<number> => {
  const { noteCount } = await database
    .selectFrom('note')
    .select(({ fn }) => fn.countAll<number>().as('noteCount'))
    .where(({ between }) => between('date', range.firstDate, range.lastDate))
    .executeTakeFirstOrThrow();
  return noteCount;
};

const listLatestNotes = ({ database, range }: SectionInput) =>
  selectNamedNotes(database)
    .leftJoin('reading', 'reading.noteId', 'note.id')
    .select(['bpm', 'context', 'variabilityIssue', 'takenAt'])
    .select('reading.utcOffsetMinutes as readingOffsetMinutes')
    .where(({ between }) => between('note.date', range.firstDate, range.lastDate))
    .orderBy('note.date', 'desc')
    .orderBy('note.createdAt', 'desc')
    .limit(MAX_NOTE_COUNT)
    .execute();

type ReportNote = Awaited<ReturnType<typeof listLatestNotes>>[number];

/** Returns the lines that name the reading of `note`, or none when it has no reading. */
const describeReading = (note: ReportNote): string[] => {
  const { bpm, context, takenAt } = note;
  if (bpm === null || context === null || takenAt === null) {
    return [];
  }
  const dateTime = formatFullDateTime(takenAt, note.readingOffsetMinutes);
  return compact([
    i18n.t('report:pdf.notes.reading', {
      bpm: Math.round(bpm),
      contextLabel: i18n.t(`measure:contexts.${context}`),
    }),
    note.variabilityIssue === 'unevenPulse' && i18n.t('report:pdf.notes.unevenReading'),
    dateTime !== formatFullDateTime(note.createdAt, note.utcOffsetMinutes) &&
      i18n.t('report:pdf.notes.readingTime', { dateTime }),
  ]);
};

const buildRow = (note: ReportNote): Row => ({
  cells: [
    [formatFullDate(note.date), formatTime(note.createdAt, note.utcOffsetMinutes)],
    [
      i18n.t(`notes:types.${note.type}`),
      note.medicationName && formatMedicationCell(note.medicationName, note.medicationStrength),
      ...describeReading(note),
    ],
    [note.mood !== null && i18n.t('report:pdf.notes.mood', { mood: note.mood }), note.text],
  ].map(lines => compact(lines).join('\n')),
});

export const getNotesSection = async (input: SectionInput): Promise<SectionContent> => {
  const totalCount = await countNotes(input);
  return {
    title: i18n.t('report:pdf.notes.title'),
    description:
      totalCount > MAX_NOTE_COUNT
        ? i18n.t('report:pdf.notes.truncated', { listedCount: MAX_NOTE_COUNT, totalCount })
        : undefined,
    emptyText: i18n.t('report:pdf.notes.empty'),
    table: {
      columns: [
        { title: i18n.t('report:pdf.notes.date'), width: 17 },
        { title: i18n.t('report:pdf.notes.subject'), width: 30 },
        { title: i18n.t('report:pdf.notes.text'), width: 53 },
      ],
      rows: (await listLatestNotes(input)).map(buildRow),
    },
  };
};

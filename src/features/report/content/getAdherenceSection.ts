import { compact, isEqual, pick, sortBy, sumBy } from 'es-toolkit';

import { i18n } from '../../../shared/i18n/i18n';
import { formatNumber } from '../../../shared/locale/formatNumber';
import { joinNumbersToUnits } from '../../../shared/locale/lineBreaks';
import { HISTORY_STATES } from '../../doses/dose';
import {
  formatAdherence,
  getAdherencePercent,
  sumDoseCounts,
  type DoseCounts,
} from '../../insights/adherence';
import { formatAmount } from '../../medications/amounts';
import { describePause } from '../../medications/describePause';
import { listMedicationPeriods } from '../../medications/medicationPeriods';
import { compareByName } from '../../medications/medicationQueries';
import type { Cell, Row, SectionContent } from '../documentContent';
import { selectDosesInRange } from '../doseQueries';
import type { SectionInput } from '../reportOptions';
import { countDosesByRegimen } from './countDosesByRegimen';
import { formatShortDateRange, formatMedicationCell } from './formatValues';
import { describeSchedules, listRegimenLines, type RegimenLine } from './listRegimenLines';
import { listCompletedCourses } from './schedulePeriods';

type LineOf<Kind> = Extract<RegimenLine, { kind: Kind }>;

const addCounts = (counts: DoseCounts[]): DoseCounts => ({
  taken: sumBy(counts, ({ taken }) => taken),
  skipped: sumBy(counts, ({ skipped }) => skipped),
  missed: sumBy(counts, ({ missed }) => missed),
});

const countUnknownDoses = async (input: SectionInput): Promise<number> => {
  const { doseCount } = await selectDosesInRange(input)
    .select(({ fn }) => fn.countAll<number>().filterWhere('state', '=', 'unknown').as('doseCount'))
    .executeTakeFirstOrThrow();
  return doseCount;
};

const describeRegimenLine = (line: LineOf<'regimen'>): Cell => {
  const scheduleLines = describeSchedules(line, line.dates);
  if (scheduleLines.length > 0) {
    return scheduleLines.map(text => ({ text: joinNumbersToUnits(text) }));
  }
  if (line.counts.length === 0) {
    return i18n.t('report:pdf.adherence.noSchedule');
  }
  const { doseUnit } = line.regimen;
  const minAmount = formatAmount(Math.min(...line.counts.map(row => row.minAmount)), doseUnit);
  const maxAmount = formatAmount(Math.max(...line.counts.map(row => row.maxAmount)), doseUnit);
  return minAmount === maxAmount
    ? i18n.t('report:pdf.adherence.unknownSchedule', { amount: minAmount })
    : i18n.t('report:pdf.adherence.unknownScheduleRange', { minAmount, maxAmount });
};

const describePauseLine = ({ pause, dates }: LineOf<'pause'>): string => {
  if (pause.kind === 'archive' && pause.lastDate === null) {
    return i18n.t('report:pdf.adherence.archived');
  }
  // A pause that reaches beyond the report gives its own dates, so that it does not seem to end.
  return isEqual(pick(pause, ['firstDate', 'lastDate']), dates)
    ? i18n.t('report:pdf.adherence.paused')
    : describePause(pause, dates.firstDate, 'document');
};

const buildCells = (line: RegimenLine): Cell[] => {
  const label = formatMedicationCell(line.regimen.name, line.regimen.strength);
  const dates = formatShortDateRange(line.dates);
  if (line.kind === 'pause') {
    return [label, describePauseLine(line), dates].map(text => [{ text, emphasis: 'muted' }]);
  }
  const counts = addCounts(line.counts);
  return [
    label,
    describeRegimenLine(line),
    dates,
    ...HISTORY_STATES.map(state =>
      line.counts.length > 0 ? formatNumber(counts[state]) : i18n.t('insights:noValue'),
    ),
    formatAdherence(counts),
  ];
};

/** Orders medications by lowest adherence, then by name. Those without counted doses are last. */
const buildRows = (linesByMedication: RegimenLine[][]): Row[] => {
  const medications = linesByMedication.map(lines => ({
    lines,
    name: lines.at(-1)?.regimen.name ?? '',
    counts: addCounts(lines.flatMap(line => (line.kind === 'regimen' ? line.counts : []))),
  }));
  return sortBy(medications.sort(compareByName), [
    ({ counts }) => getAdherencePercent(counts) ?? Infinity,
  ]).flatMap(({ lines }) =>
    lines.map(line => ({ cells: buildCells(line), isGroupedWithNext: line !== lines.at(-1) })),
  );
};

const describeCounts = (counts: DoseCounts): string => {
  const { taken, skipped, missed } = counts;
  const count = sumDoseCounts(counts);
  if (count === 0) {
    return i18n.t('report:pdf.adherence.empty');
  }
  const summary = i18n.t('insights:adherence.summary', { taken, count });
  return i18n.t('report:pdf.adherence.description', { summary, skipped, missed });
};

export const getAdherenceSection = async (input: SectionInput): Promise<SectionContent> => {
  const { database, range } = input;
  const counts = await countDosesByRegimen(input);
  const unknownCount = await countUnknownDoses(input);
  const completedCourses = await listCompletedCourses(database);
  const linesByMedication = (await listMedicationPeriods(database)).map(periods =>
    listRegimenLines(periods, { range, counts, completedCourses }),
  );
  const totalCounts = addCounts(counts);
  return {
    title: i18n.t('report:pdf.adherence.title'),
    description: compact([
      describeCounts(totalCounts),
      unknownCount > 0 && i18n.t('report:pdf.adherence.unknownDoses', { count: unknownCount }),
    ]).join(' '),
    emptyText: i18n.t('report:pdf.adherence.empty'),
    keyFigure: {
      label: i18n.t('report:pdf.adherence.figure'),
      value: formatAdherence(totalCounts),
    },
    table: {
      columns: [
        { title: i18n.t('report:pdf.medication'), width: 23, isBold: true },
        { title: i18n.t('report:pdf.regimen'), width: 40, hasHangingIndent: true },
        { title: i18n.t('report:pdf.adherence.dates'), width: 23.5 },
        ...HISTORY_STATES.map(state => ({
          title: i18n.t(`insights:adherence.${state}`),
          width: 7,
          isNumeric: true,
        })),
        { title: i18n.t('insights:adherence.title'), width: 9, isNumeric: true, isBold: true },
      ],
      rows: buildRows(linesByMedication),
    },
  };
};

import { groupBy } from 'es-toolkit';
import type { NotNull } from 'kysely';

import { i18n } from '../../../shared/i18n/i18n';
import { formatNumber } from '../../../shared/locale/formatNumber';
import type { Column, Table } from '../documentContent';
import { DOSE_STATE, selectDosesInRange } from '../doseQueries';
import type { SectionInput } from '../reportOptions';

const MAX_LISTED_DOSE_COUNT = 5;

/** Selects the taken doses in `range`, latest intake first. */
export const selectIntakes = (input: SectionInput) =>
  selectDosesInRange(input)
    .select(['name', 'strength', 'doseUnit', 'amount', 'actedAt', 'doseEvent.utcOffsetMinutes'])
    .where(DOSE_STATE, '=', 'taken')
    .orderBy('actedAt', 'desc')
    .$narrowType<{ actedAt: NotNull }>();

/**
 * Builds a table with one row for each group of `intakes` that have the same `cells`. Two more
 * columns give the `text` of the group's first intakes and its size.
 */
export const buildIntakeTable = (
  columns: Column[],
  intakes: { cells: string[]; text: string }[],
): Table => ({
  columns: [
    ...columns,
    { title: i18n.t('report:pdf.latestDoses', { limit: MAX_LISTED_DOSE_COUNT }), width: 38 },
    { title: i18n.t('report:pdf.doses'), width: 8, isNumeric: true, isBold: true },
  ],
  rows: Object.values(groupBy(intakes, ({ cells }) => JSON.stringify(cells))).map(group => ({
    cells: [
      ...(group[0]?.cells ?? []),
      group
        .slice(0, MAX_LISTED_DOSE_COUNT)
        .map(({ text }) => text)
        .join('\n'),
      formatNumber(group.length),
    ],
  })),
});

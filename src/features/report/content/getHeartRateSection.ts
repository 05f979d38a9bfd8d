import { compact } from 'es-toolkit';
import { sql } from 'kysely';

import type { ReadingContext } from '../../../shared/database/enums';
import { i18n } from '../../../shared/i18n/i18n';
import { formatNumber } from '../../../shared/locale/formatNumber';
import {
  findUnevenStatistics,
  formatExtent,
  getTrend,
  type ReadingStatistics,
  type Trend,
} from '../../insights/trend';
import type { SectionContent } from '../documentContent';
import type { SectionInput } from '../reportOptions';
import { formatDateRange } from './formatValues';

const formatAverage = ({ summaries }: Trend, context: ReadingContext): string =>
  summaries.find(summary => summary.context === context)?.average.toString() ??
  i18n.t('insights:noValue');

const formatStatistics = (statistics: ReadingStatistics): string[] => [
  formatNumber(statistics.readingCount),
  formatNumber(statistics.average),
  formatExtent(statistics),
];

/** Says which readings the resting average covers. Null without any. */
const describeRestingAverage = async ({ database, range }: SectionInput) => {
  const readings = await database
    .selectFrom('reading')
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      fn.min('date').as('firstDate'),
      fn.max('date').as('lastDate'),
    ])
    .where(({ between }) => between('date', range.firstDate, range.lastDate))
    // The unary plus keeps SQLite on the index of dates.
    .where(sql`+context`, '=', 'resting')
    .where('variabilityIssue', 'is not', 'unevenPulse')
    .executeTakeFirstOrThrow();
  return readings.count === 0
    ? null
    : i18n.t('report:pdf.heartRate.restingScope', {
        count: readings.count,
        dates: formatDateRange(readings),
      });
};

export const getHeartRateSection = async ({
  database,
  range,
}: SectionInput): Promise<SectionContent> => {
  const bpmTrend = await getTrend(database, 'bpm', range);
  const hrvTrend = await getTrend(database, 'rmssdMs', range);
  const unevenStatistics = await findUnevenStatistics(database, range);
  const hasReadings = bpmTrend.summaries.length > 0;
  const explanation = i18n.t('insights:trend.explanation', { count: bpmTrend.bucketDayCount });
  const sentences = compact([
    hasReadings && i18n.t('report:pdf.heartRate.description', { explanation }),
    await describeRestingAverage({ database, range }),
    unevenStatistics && i18n.t('report:pdf.heartRate.unevenExplanation'),
  ]);
  return {
    title: i18n.t('insights:metrics.bpm.title'),
    description: sentences.join(' '),
    emptyText: i18n.t('report:pdf.heartRate.empty'),
    keyFigure: {
      label: i18n.t('report:pdf.heartRate.figure'),
      value: formatAverage(bpmTrend, 'resting'),
    },
    chart: hasReadings ? bpmTrend : undefined,
    table: {
      columns: [
        { title: i18n.t('report:pdf.heartRate.context'), width: 26, isBold: true },
        { title: i18n.t('report:pdf.heartRate.readingCount'), width: 14, isNumeric: true },
        { title: i18n.t('report:pdf.heartRate.average'), width: 17, isNumeric: true },
        { title: i18n.t('report:pdf.heartRate.extent'), width: 17, isNumeric: true },
        { title: i18n.t('report:pdf.heartRate.variability'), width: 26, isNumeric: true },
      ],
      rows: compact([
        ...bpmTrend.summaries.map(summary => ({
          marker: summary.context,
          cells: [
            i18n.t(`measure:contexts.${summary.context}`),
            ...formatStatistics(summary),
            formatAverage(hrvTrend, summary.context),
          ],
        })),
        unevenStatistics && {
          cells: [
            i18n.t('report:pdf.heartRate.uneven'),
            ...formatStatistics(unevenStatistics),
            i18n.t('insights:noValue'),
          ],
        },
      ]),
    },
  };
};

import { compact } from 'es-toolkit';

import { i18n } from '../../../shared/i18n/i18n';
import { buildChartGeometry } from '../../insights/chartGeometry';
import type { Trend } from '../../insights/trend';
import type { KeyFigure, ReportContent, SectionContent } from '../content/reportContent';
import { buildBackground, buildDivider, type Block } from './block';
import type { Typesetter } from './createTypesetter';
import { layOutTable } from './layOutTable';
import { BODY_HEIGHT, BODY_WIDTH, TEXT_STYLES, type TextStyle } from './pageStyle';
import { paginateBlocks, type PositionedBlock } from './paginateBlocks';

const SECTION_GAP = 12;
const CHART_HEIGHT = 130;
const KEY_FIGURE_PADDING = 8;
const FOOTER_GAP = 5;

const layOutParagraph = (text: string, style: TextStyle, typesetter: Typesetter): Block => {
  const lines = typesetter.breakLines(text, style, BODY_WIDTH);
  return {
    height: lines.length * style.lineHeight,
    shapes: [],
    texts: typesetter.positionLines(lines, style, { x: 0, top: 0 }),
  };
};

const layOutKeyFigures = (keyFigures: KeyFigure[], { positionLines }: Typesetter): Block => {
  const { title, caption } = TEXT_STYLES;
  const height = title.lineHeight + caption.lineHeight + 2 * KEY_FIGURE_PADDING;
  return {
    height,
    marginTop: SECTION_GAP,
    shapes: [buildBackground(height)],
    texts: keyFigures.flatMap(({ label, value }, index) => {
      const x = KEY_FIGURE_PADDING + (index * BODY_WIDTH) / keyFigures.length;
      return [
        ...positionLines([label], caption, { x, top: KEY_FIGURE_PADDING }),
        ...positionLines([value], title, { x, top: KEY_FIGURE_PADDING + caption.lineHeight }),
      ];
    }),
  };
};

const layOutChart = (trend: Trend, { positionLines }: Typesetter): Block => {
  const style = TEXT_STYLES.footnote;
  const size = { width: BODY_WIDTH, height: CHART_HEIGHT, fontSize: style.size };
  const { shapes, labels } = buildChartGeometry(trend, size);
  return {
    height: CHART_HEIGHT,
    marginTop: SECTION_GAP / 2,
    shapes,
    texts: labels.flatMap(({ text, x, y, anchor }) =>
      positionLines([text], style, { x, anchor, top: y - style.size }),
    ),
  };
};

const layOutSection = (section: SectionContent, typesetter: Typesetter): Block[] => {
  const { title, description, chart, table } = section;
  const introduction = compact([
    { ...layOutParagraph(title, TEXT_STYLES.heading, typesetter), marginTop: SECTION_GAP },
    description !== undefined && layOutParagraph(description, TEXT_STYLES.caption, typesetter),
    chart && layOutChart(chart, typesetter),
  ]);
  const continuationTitle = layOutParagraph(
    i18n.t('report:pdf.continued', { title }),
    TEXT_STYLES.heading,
    typesetter,
  );
  const blocks = [...introduction, ...layOutTable(table, continuationTitle, typesetter)];
  // The table below a chart is its legend, so all of it stays on the chart's page.
  const keptBlockCount = Math.min(chart ? Infinity : introduction.length, blocks.length - 1);
  return blocks.map((block, index) =>
    index < keptBlockCount ? { ...block, keepsWithNext: true } : block,
  );
};

const layOutBody = (
  { dateRange, source, sections }: ReportContent,
  typesetter: Typesetter,
): Block[] => {
  const keyFigures = compact(sections.map(({ keyFigure }) => keyFigure));
  return compact([
    layOutParagraph(i18n.t('report:pdf.title'), TEXT_STYLES.title, typesetter),
    layOutParagraph(dateRange, TEXT_STYLES.subtitle, typesetter),
    layOutParagraph(source, TEXT_STYLES.caption, typesetter),
    keyFigures.length > 0 && layOutKeyFigures(keyFigures, typesetter),
    sections.length === 0 && {
      ...layOutParagraph(i18n.t('report:pdf.empty'), TEXT_STYLES.subtitle, typesetter),
      marginTop: 2 * SECTION_GAP,
    },
    ...sections.flatMap(section => layOutSection(section, typesetter)),
  ]);
};

const layOutFooter = (
  dateRange: string,
  pageLabel: string,
  { breakLines, positionLines }: Typesetter,
): PositionedBlock => {
  const { columnTitle, footnote } = TEXT_STYLES;
  const title = i18n.t('report:pdf.footerTitle', { dateRange });
  const disclaimerLines = breakLines(i18n.t('onboarding:disclaimer.summary'), footnote, BODY_WIDTH);
  const disclaimerTop = FOOTER_GAP + columnTitle.lineHeight;
  return {
    top: BODY_HEIGHT + FOOTER_GAP,
    height: disclaimerTop + disclaimerLines.length * footnote.lineHeight,
    shapes: [buildDivider(0)],
    texts: [
      ...positionLines([title], columnTitle, { x: 0, top: FOOTER_GAP }),
      ...positionLines([pageLabel], columnTitle, { x: BODY_WIDTH, top: FOOTER_GAP, anchor: 'end' }),
      ...positionLines(disclaimerLines, footnote, { x: 0, top: disclaimerTop }),
    ],
  };
};

/** Returns the blocks of each page, including its footer. */
export const layOutReport = (content: ReportContent, typesetter: Typesetter): PositionedBlock[][] =>
  paginateBlocks(layOutBody(content, typesetter)).map((blocks, index, pages) => {
    const pageLabel = i18n.t('report:pdf.pageNumber', {
      pageNumber: index + 1,
      pageCount: pages.length,
    });
    return [...blocks, layOutFooter(content.dateRange, pageLabel, typesetter)];
  });

import { compact } from 'es-toolkit';

import { i18n } from '../../../shared/i18n/i18n';
import { joinDetails } from '../../../shared/locale/formatList';
import { buildChartGeometry } from '../../insights/chartGeometry';
import type { Trend } from '../../insights/trend';
import type { DocumentContent, SectionContent } from '../documentContent';
import { buildDivider, type Block } from './block';
import type { Typesetter } from './createTypesetter';
import { layOutParagraph } from './layOutParagraph';
import { layOutSummary } from './layOutSummary';
import { layOutTable } from './layOutTable';
import {
  getBodyHeight,
  getBodyWidth,
  ONE_PAGE_TABLE_STYLES,
  SECTION_GAP,
  TEXT_STYLES,
  type TextStyle,
} from './pageStyle';
import { paginateBlocks, type PositionedBlock } from './paginateBlocks';

const CHART_HEIGHT = 130;
const FOOTER_GAP = 5;

const layOutChart = (trend: Trend, { positionLines }: Typesetter): Block => {
  const style = TEXT_STYLES.footnote;
  const size = { width: getBodyWidth(), height: CHART_HEIGHT, fontSize: style.size };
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

const layOutSection = (
  { title, description, chart, table }: SectionContent,
  textStyle: TextStyle,
  typesetter: Typesetter,
): Block[] => {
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
  const tableBlocks = layOutTable(table, { continuationTitle, textStyle }, typesetter);
  const blocks = [...introduction, ...tableBlocks];
  // The table below a chart is its legend, so all of it stays on the chart's page.
  const keptBlockCount = chart ? blocks.length - 1 : introduction.length;
  return blocks.map((block, index) =>
    index < keptBlockCount ? { ...block, keepsWithNext: true } : block,
  );
};

const paginateBody = (content: DocumentContent, typesetter: Typesetter): PositionedBlock[][] => {
  const summary = layOutSummary(content, typesetter);
  const sections = content.sections.filter(({ table }) => table.rows.length > 0);
  const paginateWithStyle = (textStyle: TextStyle) =>
    paginateBlocks([
      ...summary,
      ...sections.flatMap(section => layOutSection(section, textStyle, typesetter)),
    ]);
  for (const textStyle of content.prefersOnePage ? ONE_PAGE_TABLE_STYLES : []) {
    const pages = paginateWithStyle(textStyle);
    if (pages.length === 1) {
      return pages;
    }
  }
  return paginateWithStyle(TEXT_STYLES.body);
};

const layOutFooter = (
  { shortTitle, patientName }: DocumentContent,
  pageLabel: string,
  { breakLines, measureWidth, positionLines }: Typesetter,
): PositionedBlock => {
  const { columnTitle, footnote } = TEXT_STYLES;
  const width = getBodyWidth();
  const titleLines = breakLines(
    joinDetails([shortTitle, patientName]),
    columnTitle,
    width - measureWidth(pageLabel, columnTitle) - SECTION_GAP,
  );
  const disclaimerLines = breakLines(i18n.t('onboarding:disclaimer.summary'), footnote, width);
  const disclaimerTop = FOOTER_GAP + titleLines.length * columnTitle.lineHeight;
  return {
    top: getBodyHeight() + FOOTER_GAP,
    height: disclaimerTop + disclaimerLines.length * footnote.lineHeight,
    shapes: [buildDivider(0)],
    texts: [
      ...positionLines(titleLines, columnTitle, { x: 0, top: FOOTER_GAP }),
      ...positionLines([pageLabel], columnTitle, { x: width, top: FOOTER_GAP, anchor: 'end' }),
      ...positionLines(disclaimerLines, footnote, { x: 0, top: disclaimerTop }),
    ],
  };
};

/** Returns the blocks of each page, including its footer, for the region's paper size. */
export const layOutDocument = (
  content: DocumentContent,
  typesetter: Typesetter,
): PositionedBlock[][] =>
  paginateBody(content, typesetter).map((blocks, index, pages) => {
    const pageLabel = i18n.t('report:pdf.pageNumber', {
      pageNumber: index + 1,
      pageCount: pages.length,
    });
    return [...blocks, layOutFooter(content, pageLabel, typesetter)];
  });

import { compact, range as listIntegers, sumBy } from 'es-toolkit';

import type { ReadingContext } from '../../../shared/database/enums';
import type { ChartShape } from '../../insights/chartGeometry';
import { buildMarkerPath, SERIES_COLORS } from '../../insights/chartSeries';
import type { Column, Row, Table } from '../content/reportContent';
import { buildBackground, buildDivider, type Block } from './block';
import type { Typesetter } from './createTypesetter';
import { BODY_WIDTH, TEXT_STYLES } from './pageStyle';

const MARGIN_TOP = 4;
const PADDING = { x: 5, y: 3 };
const LINE_HEIGHT = TEXT_STYLES.body.lineHeight;
const MARKER_SIZE = 5.5;
const MARKER_INDENT = 14;
/** A taller row is divided into several blocks, so that it can continue on the next page. */
const MAX_LINES_PER_BLOCK = 16;

type PositionedColumn = ReturnType<typeof positionColumns>[number];

const positionColumns = (columns: Column[]) => {
  const scale = BODY_WIDTH / sumBy(columns, ({ width }) => width);
  return columns.map(({ title, width, isNumeric, isBold }, index) => {
    const left = scale * sumBy(columns.slice(0, index), column => column.width) + PADDING.x;
    const textWidth = scale * width - 2 * PADDING.x;
    return {
      title,
      textWidth,
      style: isBold ? TEXT_STYLES.bodyBold : TEXT_STYLES.body,
      x: isNumeric ? left + textWidth : left,
      anchor: isNumeric ? 'end' : 'start',
    } as const;
  });
};

const layOutHeader = (columns: PositionedColumn[], typesetter: Typesetter): Block => {
  const height = LINE_HEIGHT + 2 * PADDING.y;
  return {
    height,
    marginTop: MARGIN_TOP,
    keepsWithNext: true,
    shapes: [buildBackground(height)],
    texts: columns.flatMap(({ title, x, anchor }) =>
      typesetter.positionLines([title], TEXT_STYLES.columnTitle, { x, anchor, top: PADDING.y + 1 }),
    ),
  };
};

const buildMarker = (context: ReadingContext): ChartShape => ({
  x: PADDING.x + MARKER_SIZE,
  y: PADDING.y + LINE_HEIGHT / 2,
  path: buildMarkerPath(context, MARKER_SIZE),
  color: SERIES_COLORS[context],
});

const layOutRow = (row: Row, columns: PositionedColumn[], typesetter: Typesetter): Block[] => {
  const cells = columns.map(({ x, anchor, style, textWidth }, index) => {
    const indent = row.marker && index === 0 ? MARKER_INDENT : 0;
    const lines = typesetter.breakLines(row.cells[index] ?? '', style, textWidth - indent);
    return { x: x + indent, anchor, style, lines };
  });
  const lineCount = Math.max(...cells.map(({ lines }) => lines.length));

  return listIntegers(0, lineCount, MAX_LINES_PER_BLOCK).map(startIndex => {
    const endIndex = Math.min(startIndex + MAX_LINES_PER_BLOCK, lineCount);
    const isLastBlock = endIndex === lineCount;
    const top = startIndex === 0 ? PADDING.y : 0;
    const height = top + (endIndex - startIndex) * LINE_HEIGHT + (isLastBlock ? PADDING.y : 0);
    return {
      height,
      shapes: compact([row.marker && buildMarker(row.marker), isLastBlock && buildDivider(height)]),
      texts: cells.flatMap(({ x, anchor, style, lines }) =>
        typesetter.positionLines(lines.slice(startIndex, endIndex), style, { x, anchor, top }),
      ),
    };
  });
};

/** `continuationTitle` is printed above the column titles on each further page. */
export const layOutTable = (
  table: Table,
  continuationTitle: Block,
  typesetter: Typesetter,
): Block[] => {
  if (table.rows.length === 0) {
    return [];
  }
  const columns = positionColumns(table.columns);
  const header = layOutHeader(columns, typesetter);
  const rowBlocks = table.rows.flatMap(row => layOutRow(row, columns, typesetter));
  return [
    header,
    ...rowBlocks.map(block => ({ ...block, repeatedHeaders: [continuationTitle, header] })),
  ];
};

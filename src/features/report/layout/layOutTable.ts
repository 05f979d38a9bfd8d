import { compact, range as listIntegers } from 'es-toolkit';

import type { ReadingContext } from '../../../shared/database/enums';
import type { ChartShape } from '../../insights/chartGeometry';
import { buildMarkerPath, SERIES_COLORS } from '../../insights/chartSeries';
import type { Paragraph, Row, Table } from '../documentContent';
import { buildBackground, buildDivider, type Block } from './block';
import type { Typesetter } from './createTypesetter';
import { applyEmphasis, TEXT_STYLES, type TextStyle } from './pageStyle';
import { CELL_PADDING_X, positionColumns, type PositionedColumn } from './positionColumns';

const MARGIN_TOP = 4;
const HEADER_PADDING = 4;
/** Of the line height, above and below each row. */
const ROW_PADDING_RATIO = 0.25;
const MARKER_SIZE = 5.5;
const MARKER_INDENT = 14;
const HANGING_INDENT = 7;
/** A taller row is divided into several blocks, so that it can continue on the next page. */
const MAX_LINES_PER_BLOCK = 16;

type TableContext = { columns: PositionedColumn[]; textStyle: TextStyle; typesetter: Typesetter };

const layOutHeader = ({ columns, typesetter }: TableContext): Block => {
  const style = TEXT_STYLES.columnTitle;
  const titles = columns.map(column => ({
    ...column,
    lines: typesetter.breakLines(column.title, style, column.textWidth),
  }));
  const lineCount = Math.max(...titles.map(({ lines }) => lines.length));
  const height = lineCount * style.lineHeight + 2 * HEADER_PADDING;
  return {
    height,
    marginTop: MARGIN_TOP,
    keepsWithNext: true,
    shapes: [buildBackground(height)],
    texts: titles.flatMap(({ lines, x, anchor }) =>
      typesetter.positionLines(lines, style, { x, anchor, top: HEADER_PADDING }),
    ),
  };
};

const buildMarker = (context: ReadingContext, lineHeight: number): ChartShape => ({
  x: CELL_PADDING_X + MARKER_SIZE,
  y: ROW_PADDING_RATIO * lineHeight + lineHeight / 2,
  path: buildMarkerPath(context, MARKER_SIZE),
  color: SERIES_COLORS[context],
});

/** Returns the lines of each cell of `row`. */
const breakCells = (row: Row, { columns, textStyle, typesetter }: TableContext) =>
  columns.map(({ x, anchor, isBold, hasHangingIndent, textWidth }, index) => {
    const indent = row.marker && index === 0 ? MARKER_INDENT : 0;
    const wrapIndent = hasHangingIndent ? HANGING_INDENT : 0;
    const cell = row.cells[index] ?? '';
    const paragraphs: Paragraph[] = typeof cell === 'string' ? [{ text: cell }] : cell;
    return paragraphs.flatMap(({ text, emphasis = isBold ? 'bold' : 'regular' }) => {
      const style = applyEmphasis(textStyle, emphasis);
      return typesetter
        .breakLines(text, style, textWidth - indent - wrapIndent)
        .map((line, lineIndex) => ({
          line,
          style,
          anchor,
          x: x + indent + (lineIndex > 0 ? wrapIndent : 0),
        }));
    });
  });

const layOutRow = (row: Row, context: TableContext): Block[] => {
  const { lineHeight } = context.textStyle;
  const { positionLines } = context.typesetter;
  const padding = ROW_PADDING_RATIO * lineHeight;
  const cells = breakCells(row, context);
  const lineCount = Math.max(...cells.map(lines => lines.length));

  return listIntegers(0, lineCount, MAX_LINES_PER_BLOCK).map(startIndex => {
    const endIndex = Math.min(startIndex + MAX_LINES_PER_BLOCK, lineCount);
    const isLastBlock = endIndex === lineCount;
    const top = startIndex === 0 ? padding : 0;
    const height = top + (endIndex - startIndex) * lineHeight + (isLastBlock ? padding : 0);
    return {
      height,
      shapes: compact([
        row.marker && buildMarker(row.marker, lineHeight),
        isLastBlock && !row.isGroupedWithNext && buildDivider(height),
      ]),
      texts: cells.flatMap(lines =>
        lines
          .slice(startIndex, endIndex)
          .flatMap(({ line, style, x, anchor }, index) =>
            positionLines([line], style, { x, anchor, top: top + index * lineHeight }),
          ),
      ),
    };
  });
};

/** `continuationTitle` is printed above the column titles on each further page. */
export const layOutTable = (
  table: Table,
  { continuationTitle, textStyle }: { continuationTitle: Block; textStyle: TextStyle },
  typesetter: Typesetter,
): Block[] => {
  const context = { columns: positionColumns(table.columns, typesetter), textStyle, typesetter };
  const header = layOutHeader(context);
  const rowBlocks = table.rows.flatMap(row => layOutRow(row, context));
  return [
    header,
    ...rowBlocks.map(block => ({ ...block, repeatedHeaders: [continuationTitle, header] })),
  ];
};

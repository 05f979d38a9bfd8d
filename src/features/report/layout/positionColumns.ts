import { sum, sumBy } from 'es-toolkit';

import type { Column } from '../documentContent';
import type { Typesetter } from './createTypesetter';
import { getBodyWidth, TEXT_STYLES } from './pageStyle';

export const CELL_PADDING_X = 5;

/** Keeps rounding errors from breaking a word that fits exactly. */
const WIDTH_TOLERANCE = 0.01;

export type PositionedColumn = Column & { x: number; textWidth: number; anchor: 'start' | 'end' };

/** Widens each column to the longest word of its title, at the cost of columns with spare width. */
const computeWidths = (columns: Column[], { measureWidth }: Typesetter): number[] => {
  const scale = getBodyWidth() / sumBy(columns, ({ width }) => width);
  const sizes = columns.map(({ title, width }) => {
    const wordWidths = title.split(' ').map(word => measureWidth(word, TEXT_STYLES.columnTitle));
    const minWidth = Math.max(...wordWidths) + 2 * CELL_PADDING_X + WIDTH_TOLERANCE;
    return { minWidth, spareWidth: Math.max(0, scale * width - minWidth) };
  });
  const spareScale =
    (getBodyWidth() - sumBy(sizes, size => size.minWidth)) / sumBy(sizes, size => size.spareWidth);
  return sizes.map(({ minWidth, spareWidth }) => minWidth + spareScale * spareWidth);
};

export const positionColumns = (columns: Column[], typesetter: Typesetter): PositionedColumn[] => {
  const widths = computeWidths(columns, typesetter);
  return columns.map((column, index) => {
    const left = sum(widths.slice(0, index)) + CELL_PADDING_X;
    const textWidth = (widths[index] ?? 0) - 2 * CELL_PADDING_X;
    return column.isNumeric
      ? { ...column, textWidth, x: left + textWidth, anchor: 'end' }
      : { ...column, textWidth, x: left, anchor: 'start' };
  });
};

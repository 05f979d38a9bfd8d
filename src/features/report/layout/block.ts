import type { ChartShape } from '../../insights/chartGeometry';
import { getBodyWidth, type TextStyle } from './pageStyle';

/** One line of text. `x` is its left edge and `y` its baseline. */
export type TextLine = { text: string; x: number; y: number; style: TextStyle };

/** A full-width part of a document that no page break divides. Its origin is its top left corner. */
export type Block = {
  height: number;
  shapes: ChartShape[];
  texts: TextLine[];
  /** Omitted at the top of a page. */
  marginTop?: number;
  keepsWithNext?: boolean;
  /** Printed above this block when it starts a page. */
  repeatedHeaders?: Block[];
};

export const buildDivider = (y: number): ChartShape => ({
  x: 0,
  y,
  path: `M0,0H${getBodyWidth()}`,
  color: 'outlineVariant',
  strokeWidth: 0.5,
});

export const buildBackground = (height: number): ChartShape => ({
  x: 0,
  y: 0,
  path: `M0,0H${getBodyWidth()}V${height}H0Z`,
  color: 'surfaceContainerHigh',
});

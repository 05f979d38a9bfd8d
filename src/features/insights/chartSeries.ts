import { symbol, symbolCircle, symbolSquare, symbolTriangle, type SymbolType } from 'd3-shape';

import type { ReadingContext } from '../../shared/database/enums';
import type { ColorName } from '../../shared/theme/palette';

export const SERIES_COLORS: Record<ReadingContext, ColorName> = {
  resting: 'tertiary',
  exercise: 'warning',
  other: 'primary',
};

const SERIES_SYMBOLS: Record<ReadingContext, SymbolType> = {
  resting: symbolCircle,
  exercise: symbolTriangle,
  other: symbolSquare,
};

/** Returns the SVG path of a marker at the origin, with the area of a square of side `size`. */
export const buildMarkerPath = (context: ReadingContext, size: number): string =>
  symbol(SERIES_SYMBOLS[context], size ** 2)() ?? '';

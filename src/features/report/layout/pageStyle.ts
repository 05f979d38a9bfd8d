import { getPaperSize } from '../../../shared/locale/region';
import type { ColorName } from '../../../shared/theme/palette';
import type { Emphasis } from '../documentContent';

// All lengths of the layout are in points.
export const PAGE_MARGIN = 40;
export const SECTION_GAP = 12;
const FOOTER_HEIGHT = 36;

export const getBodyWidth = (): number => getPaperSize().width - 2 * PAGE_MARGIN;

export const getBodyHeight = (): number => getPaperSize().height - 2 * PAGE_MARGIN - FOOTER_HEIGHT;

export type FontWeight = 'regular' | 'bold';

export type TextStyle = { weight: FontWeight; size: number; lineHeight: number; color: ColorName };

export const TEXT_STYLES = {
  title: { weight: 'bold', size: 19, lineHeight: 24, color: 'onSurface' },
  subtitle: { weight: 'regular', size: 13, lineHeight: 18, color: 'onSurface' },
  heading: { weight: 'bold', size: 12, lineHeight: 16, color: 'primary' },
  introduction: { weight: 'regular', size: 10.5, lineHeight: 14, color: 'onSurface' },
  body: { weight: 'regular', size: 9, lineHeight: 12, color: 'onSurface' },
  caption: { weight: 'regular', size: 8.5, lineHeight: 11.5, color: 'onSurfaceVariant' },
  columnTitle: { weight: 'bold', size: 8, lineHeight: 10.5, color: 'onSurfaceVariant' },
  footnote: { weight: 'regular', size: 7.5, lineHeight: 10, color: 'onSurfaceVariant' },
} satisfies Record<string, TextStyle>;

const EMPHASIS_STYLES: Record<Emphasis, Partial<TextStyle>> = {
  regular: {},
  bold: { weight: 'bold' },
  muted: { color: 'onSurfaceVariant' },
};

export const applyEmphasis = (style: TextStyle, emphasis: Emphasis = 'regular'): TextStyle => ({
  ...style,
  ...EMPHASIS_STYLES[emphasis],
});

/** The styles of table text that a document tries in order, to fit one page. */
export const ONE_PAGE_TABLE_STYLES: TextStyle[] = [
  TEXT_STYLES.body,
  { ...TEXT_STYLES.body, size: 8.5, lineHeight: 10.5 },
  { ...TEXT_STYLES.body, size: 8, lineHeight: 9.5 },
  { ...TEXT_STYLES.body, size: 7.5, lineHeight: 8.75 },
  { ...TEXT_STYLES.body, size: 7, lineHeight: 8.25 },
];

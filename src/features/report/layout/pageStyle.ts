import type { ColorName } from '../../../shared/theme/palette';

/** US Letter. All lengths of the layout are in points. */
export const PAGE = { width: 612, height: 792, margin: 40 };

const FOOTER_HEIGHT = 36;

export const BODY_WIDTH = PAGE.width - 2 * PAGE.margin;
export const BODY_HEIGHT = PAGE.height - 2 * PAGE.margin - FOOTER_HEIGHT;

export type FontWeight = 'regular' | 'bold';

export type TextStyle = { weight: FontWeight; size: number; lineHeight: number; color: ColorName };

export const TEXT_STYLES = {
  title: { weight: 'bold', size: 19, lineHeight: 24, color: 'onSurface' },
  subtitle: { weight: 'regular', size: 13, lineHeight: 18, color: 'onSurface' },
  heading: { weight: 'bold', size: 12, lineHeight: 16, color: 'primary' },
  body: { weight: 'regular', size: 9, lineHeight: 12, color: 'onSurface' },
  bodyBold: { weight: 'bold', size: 9, lineHeight: 12, color: 'onSurface' },
  caption: { weight: 'regular', size: 8.5, lineHeight: 11.5, color: 'onSurfaceVariant' },
  columnTitle: { weight: 'bold', size: 8, lineHeight: 12, color: 'onSurfaceVariant' },
  footnote: { weight: 'regular', size: 7.5, lineHeight: 10, color: 'onSurfaceVariant' },
} satisfies Record<string, TextStyle>;

import { intersection, mapValues, memoize, sumBy } from 'es-toolkit';
import type { PDFFont } from 'pdf-lib';

import type { ChartLabel } from '../../insights/chartGeometry';
import type { TextLine } from './block';
import type { FontWeight, TextStyle } from './pageStyle';
import { REPLACEMENT_MARK, sanitizeText } from './sanitizeText';
import { wrapText } from './wrapText';

const ANCHOR_WIDTH_FRACTIONS = { start: 0, middle: 0.5, end: 1 };

type TextPosition = { x: number; top: number; anchor?: ChartLabel['anchor'] };

export type Typesetter = {
  measureWidth: (text: string, style: TextStyle) => number;
  /** Returns printable lines. All text that the user typed must pass through here. */
  breakLines: (text: string, style: TextStyle, maxWidth: number) => string[];
  positionLines: (lines: string[], style: TextStyle, position: TextPosition) => TextLine[];
  /** Returns the texts in which `breakLines` has replaced a character. */
  listUnsupportedTexts: () => string[];
};

export const createTypesetter = (fonts: Record<FontWeight, PDFFont>): Typesetter => {
  const codePoints = new Set(
    intersection(fonts.regular.getCharacterSet(), fonts.bold.getCharacterSet()),
  );
  const unsupportedTexts = new Set<string>();
  // pdf-lib draws without kerning, so the width of a text is the sum of its characters' widths.
  const measureCharacter = mapValues(fonts, font =>
    memoize((character: string) => font.widthOfTextAtSize(character, 1)),
  );
  const measureWidth = (text: string, { weight, size }: TextStyle) =>
    size * sumBy(Array.from(text), character => measureCharacter[weight](character));

  return {
    measureWidth,
    breakLines: (text, style, maxWidth) => {
      const printableText = sanitizeText(text, codePoints);
      if (printableText.includes(REPLACEMENT_MARK)) {
        unsupportedTexts.add(text);
      }
      return wrapText(printableText, maxWidth, line => measureWidth(line, style));
    },
    positionLines: (lines, style, { x, top, anchor = 'start' }) =>
      lines.map((text, index) => ({
        text,
        style,
        x: x - ANCHOR_WIDTH_FRACTIONS[anchor] * measureWidth(text, style),
        y: top + style.size + index * style.lineHeight,
      })),
    listUnsupportedTexts: () => [...unsupportedTexts],
  };
};

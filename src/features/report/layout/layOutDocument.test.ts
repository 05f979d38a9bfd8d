import { range as listIntegers } from 'es-toolkit';
import fc from 'fast-check';

import { createTypesetter } from './createTypesetter';
import { layOutReport } from './layOutReport';
import { BODY_HEIGHT, BODY_WIDTH } from './pageStyle';

const MONOSPACED_FONT = {
  getCharacterSet: () => listIntegers(0x20, 0x7f),
  widthOfTextAtSize: (text: string, size: number) => (text.length * size) / 2,
};
const PARAMETERS = { seed: 5, numRuns: 10 };

// No fixed text of the report has a "#".
const word = fc.integer({ min: 1, max: 300 }).map(length => '#'.repeat(length));
const cellText = fc.string({
  unit: fc.oneof(word, fc.constantFrom(' ', '\n')),
  maxLength: 60,
  size: 'max',
});
const sectionTexts = fc.array(fc.array(cellText, { maxLength: 4 }), { maxLength: 4 });

/** Lays out one section for each list of `texts`, and returns the pages without their footers. */
const layOutSections = (texts: string[][]) => {
  const sections = texts.map(cells => ({
    title: 'Section',
    description: 'Description',
    table: {
      columns: [{ title: 'Column', width: 1 }],
      rows: cells.map(cell => ({ cells: [cell] })),
    },
  }));
  const typesetter = createTypesetter({ regular: MONOSPACED_FONT, bold: MONOSPACED_FONT });
  return layOutReport({ dateRange: '', source: '', sections }, typesetter).map(blocks =>
    blocks.slice(0, -1),
  );
};

it('keeps every line inside the body of its page', () => {
  const fitsWidth = ({ text, x, style }) =>
    x + MONOSPACED_FONT.widthOfTextAtSize(text, style.size) <= BODY_WIDTH;
  const fitsBody = ({ top, height, texts }) =>
    top + height <= BODY_HEIGHT && texts.every(fitsWidth);

  fc.assert(
    fc.property(sectionTexts, texts => layOutSections(texts).flat().every(fitsBody)),
    PARAMETERS,
  );
});

it('prints every character exactly once', () => {
  const countCharacters = (texts: string[]) => texts.join('').replace(/[^#]/g, '').length;

  fc.assert(
    fc.property(sectionTexts, texts => {
      const lines = layOutSections(texts)
        .flat()
        .flatMap(block => block.texts.map(({ text }) => text));
      expect(countCharacters(lines)).toBe(countCharacters(texts.flat()));
    }),
    PARAMETERS,
  );
});

it('ends no page with a section title or column titles', () => {
  const lastTexts = listIntegers(25, 40).flatMap(rowCount =>
    layOutSections([Array(rowCount).fill('#'), ['#']]).map(blocks => blocks.at(-1).texts[0].text),
  );

  expect(new Set(lastTexts)).toEqual(new Set(['#']));
});

import { range as listIntegers } from 'es-toolkit';
import fc from 'fast-check';

import { applyTestLocale } from '../../../../test/support/applyTestLocale';
import { createTypesetter } from './createTypesetter';
import { layOutDocument } from './layOutDocument';
import { getBodyHeight, getBodyWidth } from './pageStyle';

const MONOSPACED_FONT = {
  getCharacterSet: () => listIntegers(0x20, 0x7f),
  widthOfTextAtSize: (text: string, size: number) => (text.length * size) / 2,
};
const HEADER = { title: 'Title', subtitle: '', source: '', shortTitle: '', introduction: [] };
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
const layOutSections = (texts: string[][], columns = [{ title: 'Column', width: 1 }]) => {
  const sections = texts.map(cells => ({
    title: 'Section',
    description: 'Description',
    emptyText: 'Empty',
    table: {
      columns,
      rows: cells.map(cell => ({ cells: [cell] })),
    },
  }));
  const typesetter = createTypesetter({ regular: MONOSPACED_FONT, bold: MONOSPACED_FONT });
  return layOutDocument({ ...HEADER, sections }, typesetter).map(blocks => blocks.slice(0, -1));
};

it.each(['en-US', 'en-GB'])('keeps every line inside the body of its page in %s', async tag => {
  await applyTestLocale(tag);
  const fitsWidth = ({ text, x, style }) =>
    x + MONOSPACED_FONT.widthOfTextAtSize(text, style.size) <= getBodyWidth();
  const fitsBody = ({ top, height, texts }) =>
    top + height <= getBodyHeight() && texts.every(fitsWidth);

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

it('adds no page for empty sections', () => {
  const pages = listIntegers(25, 40).flatMap(rowCount =>
    layOutSections([Array(rowCount).fill('#'), [], [], []]),
  );

  expect(pages.filter(blocks => !blocks.some(({ texts }) => texts[0].text === '#'))).toEqual([]);
});

it('widens a column to the longest word of its title', () => {
  const columns = [
    { title: 'Medikament', width: 99 },
    { title: 'Ausgelassene Dosen', width: 1 },
  ];

  const header = layOutSections([['#']], columns)[0].at(-2);

  expect(header.texts.map(({ text }) => text)).toEqual(['Medikament', 'Ausgelassene', 'Dosen']);
});

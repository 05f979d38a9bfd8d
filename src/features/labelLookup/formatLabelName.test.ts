import fc from 'fast-check';

import { formatLabelName } from './formatLabelName';

describe('formatLabelName', () => {
  it.each([
    ['IBUPROFEN TABLET [EXAMPLE LABS]', 'Ibuprofen'],
    ['LIPITOR (ATORVASTATIN CALCIUM) TABLET, FILM COATED [A]', 'Lipitor (atorvastatin calcium)'],
    ['LISINOPRIL AND HYDROCHLOROTHIAZIDE TABLET [A (USA)]', 'Lisinopril and Hydrochlorothiazide'],
    ['TOPROL-XL (METOPROLOL SUCCINATE) TABLET [A]', 'Toprol-XL (metoprolol succinate)'],
    ["CHILDREN'S IBUPROFEN (IBUPROFEN) SUSPENSION [A]", "Children's Ibuprofen"],
    ['WARFARIN (WARFARIN SODIUM) TABLET [A]', 'Warfarin'],
    ['GABAPENTIN CAPSULE GABAPENTIN TABLET, FILM COATED [A]', 'Gabapentin'],
    ['LATANOPROST SOLUTION/ DROPS [A]', 'Latanoprost'],
    ['VOLTAREN (DICLOFENAC GEL) GEL [A]', 'Voltaren (diclofenac)'],
    ['  Folic  acid\ntablet ', 'Folic Acid'],
  ])('converts %j to %j', (title, expectedName) => {
    expect(formatLabelName(title)).toBe(expectedName);
  });

  it.each([
    ['ESCITALOPRAM (ESCITSLOPRAM) TABLET [A]', 'Escitalopram'],
    ['ESCITALOPRAM OXALATE (ESCITSLOPRAM) TABLET [A]', 'Escitalopram Oxalate'],
    ['METFORMIN (METFROMIN HYDROCHLORIDE) TABLET [A]', 'Metformin'],
    ['GRISEOFULVIN (GRISOFULVIN) SUSPENSION [A]', 'Griseofulvin'],
    ['AMOXIL (AMOXICILLIN) CAPSULE [A]', 'Amoxil (amoxicillin)'],
  ])('leaves out only a misspelled repetition of the name in %j', (title, expectedName) => {
    expect(formatLabelName(title)).toBe(expectedName);
  });

  it.each([
    ['PAROXETINE TABLET, FILM COATED, EXTENDED RELEASE [A]', 'Paroxetine, extended release'],
    [
      'PRILOSEC (OMEPRAZOLE) CAPSULE, DELAYED RELEASE [A]',
      'Prilosec (omeprazole), delayed release',
    ],
    [
      'AZITHROMYCIN GRANULE, FOR SUSPENSION, EXTENDED RELEASE [A]',
      'Azithromycin, extended release',
    ],
    ['NIACIN EXTENDED-RELEASE TABLET, EXTENDED RELEASE [A]', 'Niacin Extended-Release'],
    ['METFORMIN TABLET, FILM COATED METFORMIN TABLET, EXTENDED RELEASE [A]', 'Metformin'],
  ])('names the release form of the first product in %j', (title, expectedName) => {
    expect(formatLabelName(title)).toBe(expectedName);
  });

  it('leaves out ingredients that do not fit', () => {
    expect(formatLabelName(`PRENATAL (${'VITAMIN A, '.repeat(9)}IRON) TABLET [A]`)).toBe(
      'Prenatal',
    );
  });

  it('truncates a long product name after a whole word', () => {
    expect(formatLabelName(`${'CALCIUM, '.repeat(12)}IRON TABLET [A]`)).toBe(
      `${'Calcium, '.repeat(7)}Calcium…`,
    );
  });

  it('returns at most 80 characters', () => {
    fc.assert(
      fc.property(fc.string({ maxLength: 300, size: 'max' }), title => {
        expect(formatLabelName(title).length).toBeLessThanOrEqual(80);
      }),
      { seed: 1 },
    );
  });
});

import type { Medication } from './medication';
import { createMedicationSearch, findDuplicateByName } from './searchMedications';

const medications = [
  { id: 'a', name: 'Paracétamol', strength: '500 mg', status: 'active' },
  { id: 'b', name: 'Vitamin D3', strength: null, purpose: 'Bones', status: 'active' },
  { id: 'c', name: 'Cortisone (1%)', strength: null, status: 'archived' },
] as Medication[];

it.each([
  ['', ['a', 'b', 'c']],
  ['PARACET', ['a']],
  ['vítamin', ['b']],
  ['500 para', ['a']],
  ['paracetamol 500mg', ['a']],
  ['vitamind3', ['b']],
  ['vitamin d 3', ['b']],
  ['bones', ['b']],
  ['(1%', ['c']],
  ['.*', []],
  ['null', []],
])('finds the matches of "%s"', (query, expectedIds) => {
  expect(createMedicationSearch(medications)(query).map(({ id }) => id)).toEqual(expectedIds);
});

it('finds a duplicate name regardless of case and spaces', () => {
  expect(findDuplicateByName(medications, { id: 'new', name: ' vitamind 3' })?.id).toBe('b');
});

it('finds a duplicate name that contains a zero-width space', () => {
  expect(findDuplicateByName(medications, { id: 'new', name: 'Vitamin\u200b D3' })?.id).toBe('b');
});

it('does not count the medication itself as a duplicate', () => {
  expect(findDuplicateByName(medications, { id: 'b', name: 'Vitamin D3' })).toBeUndefined();
});

it('does not count an archived medication as a duplicate', () => {
  expect(findDuplicateByName(medications, { id: 'new', name: 'Cortisone (1%)' })).toBeUndefined();
});

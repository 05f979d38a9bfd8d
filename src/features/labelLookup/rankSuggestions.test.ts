import { rankSuggestions } from './rankSuggestions';

const rankNames = (names, query) =>
  rankSuggestions(
    names.map(name => ({ name })),
    query,
  ).map(({ name }) => name);

describe('rankSuggestions', () => {
  it('keeps the first label of each name', () => {
    const suggestions = [
      { name: 'Aspirin', labelSetId: 'first' },
      { name: 'Aspirin', labelSetId: 'second' },
    ];

    expect(rankSuggestions(suggestions, 'asp')).toEqual([suggestions[0]]);
  });

  it('orders prefix matches by length, then substring matches, then the rest', () => {
    const names = ['Midol', 'Advil (ibuprofen)', 'Ibuprofen and Famotidine', 'Ibuprofen'];

    expect(rankNames(names, 'IBU')).toEqual([...names].reverse());
  });

  it('returns at most six suggestions', () => {
    expect(rankNames([...'ABCDEFGH'], 'a')).toHaveLength(6);
  });

  it('drops an empty name', () => {
    expect(rankNames(['', 'Aspirin'], 'a')).toEqual(['Aspirin']);
  });
});

import { createSearchPredicate, toSearchKey } from './textSearch';

const isMatch = (searchText: string, text: string) =>
  createSearchPredicate(searchText)(toSearchKey(text));

it.each([
  ['IBUPROFENE', 'Ibuprofène'],
  ['übel', 'Ubelkeit'],
  ['FUSS', 'Fußschmerz'],
  ['glowy', 'Ból głowy'],
  ['ГОЛОВА', 'Болит голова'],
  ['отек', 'Отёк ног'],
  ['πονοσ', 'Πόνος'],
  ['صداع', 'صُداع'],
  ['１０', '10 mg'],
  ['vitamind', 'Vitamin D'],
  [' head  ache ', 'Headache'],
  ['morning dizzy', 'Dizzy all morning'],
  ['1%', 'Cream 1 %'],
])('finds "%s" in "%s"', (searchText, text) => {
  expect(isMatch(searchText, text)).toBe(true);
});

it.each(['%', '_', 'H_adache', '.*', 'headache nausea'])(
  'does not find "%s" in "Headache"',
  searchText => {
    expect(isMatch(searchText, 'Headache')).toBe(false);
  },
);

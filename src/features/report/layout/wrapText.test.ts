import { wrapText } from './wrapText';

it.each([
  ['breaks between words', 'one two three', ['one two', 'three']],
  ['breaks inside a word that is wider than a line', 'a abcdefghijk b', ['a abcdef', 'ghijk b']],
  ['breaks a wide compound name after its slash', 'abcde/fghij', ['abcde/', 'fghij']],
  ['keeps line breaks', 'one\ntwo', ['one', 'two']],
  ['collapses consecutive blank lines', 'one\n\n \n\ntwo', ['one', '', 'two']],
  ['returns one line for an empty text', '', ['']],
])('%s', (_title, text, expected) => {
  expect(wrapText(text, 8, line => line.length)).toEqual(expected);
});

export const REPLACEMENT_MARK = '\ufffd';

const LINE_BREAKS = /\r\n?|[\u2028\u2029]/g;
/** Soft hyphens, zero-width characters, direction controls and variation selectors. */
const INVISIBLE_CHARACTERS =
  /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]|[\ufe00-\ufe0f]/g;
/** All white space except the line feed and the no-break space. */
const BREAKING_SPACES = /[^\S\n\u00a0]/g;
/** The font maps some control characters below this code point to blank glyphs. */
const FIRST_PRINTABLE_CODE_POINT = 0x20;

const isPrintable = (character: string, fontCodePoints: Set<number>): boolean => {
  const codePoint = character.codePointAt(0) ?? 0;
  return (
    character === '\n' || (codePoint >= FIRST_PRINTABLE_CODE_POINT && fontCodePoints.has(codePoint))
  );
};

/**
 * Composes accents, normalises white space, and puts `REPLACEMENT_MARK` in place of each character
 * outside `fontCodePoints`. fontkit would print such a character as a blank, or throw.
 */
export const sanitizeText = (text: string, fontCodePoints: Set<number>): string => {
  const normalizedText = text
    .normalize('NFC')
    .replace(LINE_BREAKS, '\n')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(BREAKING_SPACES, ' ');
  return Array.from(normalizedText, character =>
    isPrintable(character, fontCodePoints) ? character : REPLACEMENT_MARK,
  ).join('');
};

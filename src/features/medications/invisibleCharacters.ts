const INVISIBLE_PATTERN = /[\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/gu;

/** Removes white space, control characters, zero-width characters and the blank Braille cell. */
export const removeInvisibleCharacters = (text: string): string =>
  text.replace(INVISIBLE_PATTERN, '');

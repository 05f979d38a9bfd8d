const NO_BREAK_SPACE = '\u00a0';

export const preventLineBreaks = (text: string): string => text.replace(/ /g, NO_BREAK_SPACE);

/** Keeps each number in `text` on the same line as its unit or month: "10 mg", "Mar 1, 2027". */
export const joinNumbersToUnits = (text: string): string =>
  text.replace(/[\d¼½¾] | \d\d?, (?=\d{4})/g, preventLineBreaks);

type MeasureWidth = (text: string) => number;

const wrapParagraph = (
  paragraph: string,
  maxWidth: number,
  measureWidth: MeasureWidth,
): string[] => {
  // A token is a word with its leading space, or one character of a word that is wider than a line.
  const tokens = paragraph
    .split(/ +/)
    .flatMap(word => (measureWidth(word) > maxWidth ? Array.from(` ${word}`) : ` ${word}`));
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const token of tokens) {
    if (line !== '' && lineWidth + measureWidth(token) > maxWidth) {
      lines.push(line.trimEnd());
      line = '';
      lineWidth = 0;
    }
    const addedText = line === '' ? token.trimStart() : token;
    line += addedText;
    lineWidth += measureWidth(addedText);
  }
  return [...lines, line];
};

/** Breaks `text` into lines of at most `maxWidth`. Consecutive blank lines collapse into one. */
export const wrapText = (text: string, maxWidth: number, measureWidth: MeasureWidth): string[] =>
  text
    .trim()
    .replace(/\n\s*\n/g, '\n\n')
    .split('\n')
    .flatMap(paragraph => wrapParagraph(paragraph.trim(), maxWidth, measureWidth));

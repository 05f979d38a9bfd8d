type MeasureWidth = (text: string) => number;

/** Divides "Amoxicillin/Clavulanate" after its slash or hyphen, but not "875/125". */
const COMPOUND_PARTS = /.*?\D[/-]|.+/g;

const wrapParagraph = (
  paragraph: string,
  maxWidth: number,
  measureWidth: MeasureWidth,
): string[] => {
  const isTooWide = (token: string) => measureWidth(token.trimStart()) > maxWidth;
  // A token is a word with its leading space, or a part of a word that is wider than a line.
  const tokens = paragraph
    .split(/ +/)
    .map(word => ` ${word}`)
    .flatMap(word => (isTooWide(word) ? (word.match(COMPOUND_PARTS) ?? word) : word))
    .flatMap(part => (isTooWide(part) ? Array.from(part) : part));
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

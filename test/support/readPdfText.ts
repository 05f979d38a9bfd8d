// pdf2json reads this variable as it loads, and otherwise warns on the console for every document.
process.env.PDF2JSON_DISABLE_LOGS = '1';
// React Native's Jest preset defines `window`, so pdf2json expects `navigator`, which Node 20 lacks.
globalThis.navigator ??= { userAgent: 'Node.js' } as Navigator;

/** The first report of a test file also loads pdf-lib and fontkit. */
export const REPORT_TIMEOUT_MS = 60_000;

/** Returns the text of each page of the PDF `base64`, with one space between its lines and cells. */
export const readPdfText = async (base64: string): Promise<string[]> => {
  const { default: PdfParser } = await import('pdf2json');
  const parser = new PdfParser();
  return new Promise((resolve, reject) => {
    parser.on('pdfParser_dataError', reject);
    parser.on('pdfParser_dataReady', ({ Pages }) =>
      resolve(
        Pages.map(({ Texts }) =>
          Texts.flatMap(({ R: runs }) => runs.map(({ T: text }) => text))
            .join(' ')
            .replace(/\s+/g, ' '),
        ),
      ),
    );
    parser.parseBuffer(Buffer.from(base64, 'base64'));
  });
};

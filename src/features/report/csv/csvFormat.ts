import { round } from 'es-toolkit';
import Papa from 'papaparse';

import { getLocale } from '../../../shared/locale/locale';

const LINE_ENDING = '\r\n';
const DECIMAL_COUNT = 6;

/** Papa Parse's default pattern misses leading spaces, full-width signs and multi-line text. */
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;

const MONTH_NAME = '(jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec)';

/** Texts that a spreadsheet converts to a number, a date or a time, quoted or not. */
const CONVERTIBLE_PATTERNS = [
  /^[\d\s.,:/%()$€£-]+$/,
  /^[\d.,]+e[+-]?\d+$/i,
  /^[\d:]+ [ap]m?$/i,
  new RegExp(`^[\\d\\s./-]*${MONTH_NAME}[\\d\\s./-]*$`, 'i'),
];

/** Excel needs the mark to read a file as UTF-8. */
export const BYTE_ORDER_MARK = Papa.BYTE_ORDER_MARK;

const usesDecimalComma = (): boolean => getLocale().decimalSeparator === ',';

/** Puts an apostrophe before a `text` such as "1/2", which a spreadsheet would read as a date. */
export const formatCsvText = (text: string): string =>
  CONVERTIBLE_PATTERNS.some(pattern => pattern.test(text)) ? `'${text}` : text;

export const formatCsvNumber = (value: number): string =>
  String(round(value, DECIMAL_COUNT)).replace('.', usesDecimalComma() ? ',' : '.');

/** Returns one terminated line for each of `rows`. A cell that starts like a formula is escaped. */
export const serializeRows = (rows: string[][]): string =>
  Papa.unparse(rows, {
    // Excel expects semicolons where the comma is the decimal separator.
    delimiter: usesDecimalComma() ? ';' : ',',
    newline: LINE_ENDING,
    escapeFormulae: FORMULA_PATTERN,
  }) + LINE_ENDING;

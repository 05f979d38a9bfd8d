import { capitalize, takeWhile, words } from 'es-toolkit';

import { MAX_NAME_LENGTH } from '../../shared/database/schema';

// The first word of each common dosage form, as in "TABLET, FILM COATED".
const DOSAGE_FORMS = `
  AEROSOL CAPSULE CLOTH CONCENTRATE CREAM ELIXIR EMULSION ENEMA FILM GAS GEL GRANULE GUM IMPLANT
  INHALANT INJECTABLE INJECTION INSERT INTRAUTERINE IRRIGANT JELLY KIT LIQUID LOTION LOZENGE
  MOUTHWASH OINTMENT PASTE PATCH PELLET PILL POWDER RING RINSE SHAMPOO SOAP SOLUTION SPRAY STICK
  SUPPOSITORY SUSPENSION SWAB SYRUP TABLET TINCTURE TROCHE WAFER`
  .trim()
  .split(/\s+/);

const LABELER_PATTERN = /\[.*$/;
// After a comma or "FOR", such a word only qualifies the form: "GRANULE, FOR SUSPENSION".
const DOSAGE_FORM_PATTERN = new RegExp(`(?<!,|, FOR) (?:${DOSAGE_FORMS.join('|')})\\b`, 'i');
const RELEASE_FORM_PATTERN = /(DELAYED|EXTENDED) RELEASE/i;
const BRAND_PATTERN = /^(.+?) \((.+?)\)( .*|$)/;
const ABBREVIATION_PATTERN = /^(CD|CR|DM|DR|DS|EC|ER|HCL|HCT|HFA|IB|LA|ODT|PM|SR|USP|XL|XR)$/i;
const CONNECTIVE_PATTERN = /^(AND|FOR|IN|OF|WITH)$/i;

const MIN_MISSPELLED_WORD_LENGTH = 7;
const MAX_TYPO_LENGTH = 2;

const formatWord = (word: string, offset: number): string => {
  if (ABBREVIATION_PATTERN.test(word)) {
    return word.toUpperCase();
  }
  return offset > 0 && CONNECTIVE_PATTERN.test(word) ? word.toLowerCase() : capitalize(word);
};

const formatWords = (text: string): string => text.replace(/[^\s,/()-]+/g, formatWord);

const truncateName = (name: string, maxLength: number): string =>
  name.length <= maxLength ? name : `${name.slice(0, maxLength - 1).replace(/,? \S*$/, '')}…`;

const countCommonPrefix = (first: string[], second: string[]): number =>
  takeWhile([...first.keys()], index => first[index] === second[index]).length;

/** Returns true when the words are equal, or long and equal but for two adjacent letters. */
const isSameWord = (first: string, second: string): boolean => {
  const length = Math.max(first.length, second.length);
  const commonLength =
    countCommonPrefix([...first], [...second]) +
    countCommonPrefix([...first].reverse(), [...second].reverse());
  return (
    first === second ||
    (length >= MIN_MISSPELLED_WORD_LENGTH && length - commonLength <= MAX_TYPO_LENGTH)
  );
};

const containsWords = (text: string, part: string): boolean =>
  words(part).every(partWord => words(text).some(word => isSameWord(word, partWord)));

/**
 * Converts a title of the form "PRODUCT (INGREDIENTS) DOSAGE FORM, EXTENDED RELEASE [LABELER]" to
 * "Product (ingredients), extended release". A title may list several products, of which the first
 * is used. The ingredients are left out when they repeat the product's name, also with a typo, or
 * do not fit in a medication name.
 */
export const formatLabelName = (title: string): string => {
  const description = title.replace(/\s+/g, ' ').replace(LABELER_PATTERN, '').trim().toLowerCase();
  const [, brand = description, parenthesis = '', remainder = ''] =
    BRAND_PATTERN.exec(description) ?? [];
  const [product = '', formQualifiers = ''] = (brand + remainder).split(DOSAGE_FORM_PATTERN);
  const [ingredients = ''] = parenthesis.split(DOSAGE_FORM_PATTERN);

  const [releaseForm] = RELEASE_FORM_PATTERN.exec(formQualifiers) ?? [];
  const suffix = releaseForm && !product.includes('release') ? `, ${releaseForm}` : '';
  const productName = formatWords(product);
  const fullName = `${productName} (${ingredients})${suffix}`;
  const isRedundant = containsWords(product, ingredients) || containsWords(ingredients, product);
  return isRedundant || fullName.length > MAX_NAME_LENGTH
    ? truncateName(productName, MAX_NAME_LENGTH - suffix.length) + suffix
    : fullName;
};

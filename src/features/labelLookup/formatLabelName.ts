import { capitalize } from 'es-toolkit';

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
const DOSAGE_FORM_PATTERN = new RegExp(` (${DOSAGE_FORMS.join('|')})\\b.*$`, 'i');
const BRAND_PATTERN = /^(.+?) \((.+?)\)(?: |$)/;
const ABBREVIATION_PATTERN = /^(CD|CR|DM|DR|DS|EC|ER|HCL|HCT|HFA|IB|LA|ODT|PM|SR|USP|XL|XR)$/i;
const CONNECTIVE_PATTERN = /^(AND|FOR|IN|OF|WITH)$/i;

const formatWord = (word: string, offset: number): string => {
  if (ABBREVIATION_PATTERN.test(word)) {
    return word.toUpperCase();
  }
  return offset > 0 && CONNECTIVE_PATTERN.test(word) ? word.toLowerCase() : capitalize(word);
};

const formatWords = (text: string): string => text.replace(/[^\s,/()-]+/g, formatWord);

const truncateName = (name: string): string =>
  name.length <= MAX_NAME_LENGTH
    ? name
    : `${name.slice(0, MAX_NAME_LENGTH - 1).replace(/,? \S*$/, '')}…`;

/**
 * Converts a title of the form "PRODUCT (INGREDIENTS) DOSAGE FORM [LABELER]" to "Product
 * (ingredients)". A title may list several products, of which the first is used. The ingredients are
 * left out when they repeat the product's name or do not fit in a medication name.
 */
export const formatLabelName = (title: string): string => {
  const description = title.replace(/\s+/g, ' ').replace(LABELER_PATTERN, '').trim();
  const [, product = description, ingredients = ''] = BRAND_PATTERN.exec(description) ?? [];
  const productName = formatWords(product.replace(DOSAGE_FORM_PATTERN, ''));
  const ingredientNames = ingredients.replace(DOSAGE_FORM_PATTERN, '').toLowerCase();

  const fullName = `${productName} (${ingredientNames})`;
  const isRedundant =
    productName.toLowerCase().includes(ingredientNames) ||
    ingredientNames.includes(productName.toLowerCase());
  return isRedundant || fullName.length > MAX_NAME_LENGTH ? truncateName(productName) : fullName;
};

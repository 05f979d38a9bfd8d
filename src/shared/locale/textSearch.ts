import { compact, deburr } from 'es-toolkit';

const MARKS_AND_SPACES_PATTERN = /[\p{Mn}\s]/gu;

/**
 * Removes case, accents and spaces from `text` in any script. `deburr` covers the letters that do
 * not decompose (ø, ł), and upper case those with two lower-case forms (σ and ς).
 */
export const toSearchKey = (text: string): string =>
  deburr(text).normalize('NFKD').replace(MARKS_AND_SPACES_PATTERN, '').toUpperCase();

/** Returns a predicate that is true for a search key that contains every word of `searchText`. */
export const createSearchPredicate = (searchText: string) => {
  const words = compact(searchText.split(/\s/).map(toSearchKey));
  return (searchKey: string): boolean => words.every(word => searchKey.includes(word));
};

import { deburr } from 'es-toolkit';

import { formatMedicationLabel, type Medication } from './medication';

const WHITESPACE_PATTERN = /\s+/g;

const toSearchKey = (text: string): string => deburr(text).toLowerCase();

const toNameKey = (name: string): string => toSearchKey(name).replace(WHITESPACE_PATTERN, '');

/**
 * Indexes `medications` and returns a function that finds those whose name and strength contain
 * every word of a query, ignoring case and accents.
 */
export const createMedicationSearch = (medications: Medication[]) => {
  const entries = medications.map(medication => ({
    medication,
    key: toSearchKey(formatMedicationLabel(medication.name, medication.strength)),
  }));
  return (query: string): Medication[] => {
    const words = toSearchKey(query).split(WHITESPACE_PATTERN);
    return entries
      .filter(({ key }) => words.every(word => key.includes(word)))
      .map(({ medication }) => medication);
  };
};

/** Returns another active medication with the same name, ignoring case, accents and spaces. */
export const findDuplicateByName = (
  medications: Medication[],
  { id, name }: Pick<Medication, 'id' | 'name'>,
): Medication | undefined => {
  const nameKey = toNameKey(name);
  return medications.find(
    other => other.id !== id && other.status === 'active' && toNameKey(other.name) === nameKey,
  );
};

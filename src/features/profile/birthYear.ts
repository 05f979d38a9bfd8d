import { z } from 'zod';

import { i18n } from '../../shared/i18n/i18n';

const MAX_AGE = 120;

/** Parses typed text as a year that gives an age from 0 to `MAX_AGE`. Blank text is null. */
export const createBirthYearSchema = (currentYear: number) => {
  const minYear = currentYear - MAX_AGE;
  return z
    .string()
    .trim()
    .regex(/^\d*$/, i18n.t('settings:birthYear.errors.invalid'))
    .refine(text => text === '' || text.length >= 4, i18n.t('settings:birthYear.errors.incomplete'))
    .transform(text => (text === '' ? null : Number(text)))
    .refine(
      year => year === null || (year >= minYear && year <= currentYear),
      i18n.t('settings:birthYear.errors.outOfRange', { minYear, maxYear: currentYear }),
    );
};

import { applyTestLocale } from '../../../test/support/applyTestLocale';
import { getMonthRange, listWeeks } from './calendarMonth';

it.each([
  ['en-US', '2027-01-31', '2027-03-06'],
  ['de-DE', '2027-02-01', '2027-02-28'],
])('covers February with the whole weeks of %s', async (languageTag, firstDate, lastDate) => {
  await applyTestLocale(languageTag);

  const dates = listWeeks(getMonthRange('2027-02-15')).flat();

  expect([dates[0], dates.at(-1)]).toEqual([firstDate, lastDate]);
});

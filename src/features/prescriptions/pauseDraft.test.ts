import { findPauseError, toPauseDates } from './pauseDraft';

it('counts the first day as one of the days of a pause', () => {
  const dates = toPauseDates({ firstDate: '2027-02-26', end: { dayCount: 5 } });

  expect(dates.lastDate).toBe('2027-03-02');
});

it.each([
  ['2000-01-01', null, null],
  ['2099-12-31', '2099-12-31', null],
  ['2028-01-01', '2028-12-31', null],
  ['1999-12-31', null, { field: 'firstDate', code: 'outOfRange' }],
  ['2099-12-31', '2100-01-01', { field: 'lastDate', code: 'outOfRange' }],
  ['2027-03-02', '2027-03-01', { field: 'lastDate', code: 'endsBeforeStart' }],
  ['2028-01-01', '2029-01-01', { field: 'lastDate', code: 'tooLong' }],
])('validates a pause from %s through %s', (firstDate, lastDate, expected) => {
  expect(findPauseError({ firstDate, lastDate }, [])).toEqual(expected);
});

it.each([
  ['2027-03-09', undefined],
  ['2027-03-10', 'overlap'],
  [null, 'overlap'],
])('compares a pause through %s with another from March 10', (lastDate, expectedCode) => {
  const otherPause = { firstDate: '2027-03-10', lastDate: '2027-03-12' };

  const error = findPauseError({ firstDate: '2027-03-01', lastDate }, [otherPause]);

  expect(error?.code).toBe(expectedCode);
});

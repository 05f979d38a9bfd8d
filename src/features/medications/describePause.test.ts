import { DEFAULT_DATE } from '../../../test/support/builders';
import { describePause } from './describePause';

it.each([
  ['2027-03-01', null, 'Paused until you resume'],
  ['2027-02-27', '2027-03-05', 'Paused through Fri, Mar 5'],
  ['2027-03-02', '2027-03-02', 'Paused tomorrow, for one day'],
  ['2027-03-03', null, 'Paused from Wed, Mar 3 until resumed'],
  ['2027-03-03', '2027-03-05', 'Paused from Wed, Mar 3 through Fri, Mar 5'],
  ['2027-02-24', '2027-02-26', 'Paused from Wed, Feb 24 through Fri, Feb 26'],
])('describes a pause from %s through %s', (firstDate, lastDate, expected) => {
  expect(describePause({ firstDate, lastDate }, DEFAULT_DATE)).toBe(expected);
});

it('gives a document both dates in full', () => {
  const pause = { firstDate: '2027-02-27', lastDate: '2027-03-05' };

  expect(describePause(pause, DEFAULT_DATE, 'document')).toBe(
    'Paused from Feb 27, 2027 through Mar 5, 2027',
  );
});

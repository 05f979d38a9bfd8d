import { type DailyCount, suggestTimes } from './suggestTimes';

it.each<[string[], DailyCount, string[]]>([
  [['06:30'], 2, ['06:30', '20:00']],
  [['22:00'], 2, ['08:00', '22:00']],
  [['07:00', '19:00'], 3, ['07:00', '14:00', '19:00']],
  [['07:00', '08:00'], 3, ['07:00', '08:00', '20:00']],
  [['07:00', '13:00', '19:00'], 2, ['07:00', '19:00']],
  [['22:00'], 1, ['22:00']],
])('turns %j into %d times', (chosenTimes, count, expected) => {
  expect(suggestTimes(chosenTimes, count)).toEqual(expected);
});

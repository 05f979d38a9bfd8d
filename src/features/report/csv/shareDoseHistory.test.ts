import { range as listIntegers } from 'es-toolkit';
import Papa from 'papaparse';

import { applyTestLocale } from '../../../../test/support/applyTestLocale';
import { DEFAULT_DATE } from '../../../../test/support/builders';
import { insertDoses } from '../../../../test/support/insertHistory';
import { startTestApp } from '../../../../test/support/startTestApp';
import { recordPlanSteps } from '../../../../test/support/statementHooks';
import { addCalendarDays, getTrailingRange } from '../../../shared/time/calendarDate';
import { DOSES_PER_PAGE } from './listDosePages';
import { shareDoseHistory } from './shareDoseHistory';

const RANGE = getTrailingRange(DEFAULT_DATE, 30);

let app: Awaited<ReturnType<typeof startTestApp>>;

beforeEach(async () => {
  app = await startTestApp();
});

const addDoses = async (fields, doses = [{}]) => {
  const medication = await app.addMedication(fields);
  await insertDoses(app.database, medication, doses);
  return medication;
};

const exportText = async () => {
  await shareDoseHistory(app, RANGE);
  return app.fileSystem.sharedFiles[0].content;
};

const exportRecords = async (delimiter = ',') =>
  Papa.parse(await exportText(), { delimiter, header: true, skipEmptyLines: true }).data;

it('writes a byte order mark, the titles and each dose at its stored UTC offset', async () => {
  const scheduledAt = Date.parse('2027-02-27T11:30Z');
  const dose = { date: '2027-02-27', utcOffsetMinutes: -210 };
  const addHours = hours => scheduledAt + hours * 3_600_000;
  await addDoses({ strength: '500 mg' }, [
    { ...dose, scheduledAt: null, scheduledAmount: null, actedAt: addHours(9), overdoseFlag: 1 },
    { ...dose, scheduledAt, actedAt: addHours(0.25), amount: 4 },
    { ...dose, scheduledAt: addHours(4), state: 'skipped' },
    { ...dose, scheduledAt: addHours(8), state: 'missed' },
  ]);

  expect((await exportText()).split('\r\n')).toEqual([
    '\ufeffDate,Medication,Strength,Kind,Status,Time scheduled,Time taken,Time zone,Amount scheduled,Amount taken,Unit,Taken despite a warning',
    '2027-02-27,Metformin,500 mg,Scheduled,Taken,2027-02-27 08:00,2027-02-27 08:15,UTC-03:30,1,4,tablets,',
    '2027-02-27,Metformin,500 mg,Scheduled,Skipped,2027-02-27 12:00,,UTC-03:30,1,,tablets,',
    '2027-02-27,Metformin,500 mg,Scheduled,Missed,2027-02-27 16:00,,UTC-03:30,1,,tablets,',
    '2027-02-27,Metformin,500 mg,As needed or extra,Taken,,2027-02-27 17:00,UTC-03:30,,1,tablets,Yes',
    '',
  ]);
});

it('shares nothing for pending and unknown doses and those outside the range', async () => {
  await addDoses({}, [{ date: '2027-01-01' }, { state: 'unknown', actedAt: null }]);

  expect(await shareDoseHistory(app, RANGE)).toBe('empty');
  expect(app.fileSystem.sharedFiles).toEqual([]);
});

it('keeps the name and strength that applied to a dose', async () => {
  const medication = await addDoses({ name: 'Lisinopril', strength: '10 mg' });
  await app.editMedication(medication, { name: 'Losartan', strength: '50 mg' });

  expect(await exportRecords()).toMatchObject([{ Medication: 'Lisinopril', Strength: '10 mg' }]);
});

it.each([
  ['en-US', ',', '0.5'],
  ['de-DE', ';', '0,5'],
])('in %s separates cells with "%s" and writes a half as %s', async (tag, delimiter, expected) => {
  await addDoses({}, [{ amount: 0.5, scheduledAmount: 50_000 }]);
  await applyTestLocale(tag, 'en');

  expect(await exportRecords(delimiter)).toMatchObject([
    { 'Amount taken': expected, 'Amount scheduled': '50000' },
  ]);
});

it.each(['阿司匹林', 'Метформин', 'دواء', '💊', 'a, b; "c"\nd', '5/325 mg', 'Marcumar'])(
  'writes %j unchanged',
  async text => {
    await addDoses({ name: text, strength: text });

    expect(await exportRecords()).toMatchObject([{ Medication: text, Strength: text }]);
  },
);

it.each([
  ...['=1+1', '+A1', '-A1', '@SUM(A1)', '=1+1\nx', ' =1+1', '＝1+1'],
  ...['5/325', '1/2', '10-20', '1:1000', '0.025%', '1.000', '-5', '1e5', 'DEC 50', '5 p'],
])('puts one apostrophe before %j, so that it stays text', async text => {
  await addDoses({ name: text, strength: text });

  expect(await exportRecords()).toMatchObject([{ Medication: `'${text}`, Strength: `'${text}` }]);
});

describe('a history of several pages', () => {
  const DOSE_COUNT = 2.5 * DOSES_PER_PAGE;

  // Doses of one date share their time, so each page ends between equal times.
  beforeEach(() =>
    addDoses(
      {},
      listIntegers(DOSE_COUNT).map(index => ({
        date: addCalendarDays(DEFAULT_DATE, -(index % 3)),
        amount: index + 1,
      })),
    ),
  );

  it('has every dose exactly once', async () => {
    const amounts = (await exportRecords()).map(record => Number(record['Amount taken']));

    expect(amounts.sort((a, b) => a - b)).toEqual(listIntegers(1, DOSE_COUNT + 1));
  });

  it('writes each page before it reads the next', async () => {
    const events = [];
    app.setStatementHook(() => void events.push('read'));
    jest.spyOn(app.fileSystem, 'shareFile').mockImplementation(async ({ chunks }) => {
      for await (const chunk of chunks) {
        events.push(chunk.match(/\r\n/g).length);
      }
    });

    await shareDoseHistory(app, RANGE);

    expect(events).toEqual(['read', 1, 'read', 1000, 'read', 1000, 'read', 500, 'read']);
  });

  it('sorts only within a date, not the whole range for each page', async () => {
    const planSteps = recordPlanSteps(app);

    await shareDoseHistory(app, RANGE);

    expect(planSteps).toContainEqual(expect.stringContaining('doseEventByDate (date>?'));
    expect(planSteps).not.toContain('USE TEMP B-TREE FOR ORDER BY');
  });
});

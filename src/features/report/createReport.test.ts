import fontkit from '@pdf-lib/fontkit';
import { range as listIntegers } from 'es-toolkit';
import { PDFDocument } from 'pdf-lib';

import { applyTestLocale } from '../../../test/support/applyTestLocale';
import { DEFAULT_DATE } from '../../../test/support/builders';
import { insertNotes, insertReadings } from '../../../test/support/insertHistory';
import { readPdfText } from '../../../test/support/readPdfText';
import { startTestApp } from '../../../test/support/startTestApp';
import { getTrailingRange } from '../../shared/time/calendarDate';
import { editIntake } from '../doses/commands/takeCommands';
import { updateProfile } from '../profile/profile';
import { createReport } from './createReport';
import { REPORT_SECTIONS } from './reportOptions';

const OPTIONS = { range: getTrailingRange(DEFAULT_DATE, 30), sections: [...REPORT_SECTIONS] };

let app: Awaited<ReturnType<typeof startTestApp>>;

beforeEach(async () => {
  app = await startTestApp();
});

const createAndReadReport = async (overrides = {}) => {
  const { file, unsupportedTexts } = await createReport(
    app,
    { ...OPTIONS, ...overrides },
    () => {},
  );
  const pages = await readPdfText([...file.chunks].join(''));
  return { pages, text: pages.join(' '), unsupportedTexts };
};

const insertNumberedNotes = (count: number) =>
  insertNotes(
    app.database,
    listIntegers(count).map(index => ({ text: `Entry ${index}.` })),
  );

it('says that nothing was recorded in an empty range', async () => {
  const { pages } = await createAndReadReport();

  expect(pages).toEqual([expect.stringContaining('Nothing was recorded in this period')]);
});

it('rejects a reversed range', async () => {
  const range = { firstDate: '2027-03-01', lastDate: '2027-02-01' };

  await expect(createAndReadReport({ range })).rejects.toThrow(RangeError);
});

it('prints nothing from a section that is not included', async () => {
  await app.addMedication();
  await insertReadings(app.database, [{}]);

  const { text } = await createAndReadReport({ sections: ['heartRate'] });

  expect(text).toContain('Resting BPM, period average 70');
  expect(text).not.toMatch(/Metformin|adherence/);
});

it('prints each strength of a changed medication with its own dates and counts', async () => {
  const medication = await app.addMedication({ name: 'Lisinopril', strength: '10 mg' });
  await app.takeDosesOnTime('2027-03-01 08:00', '2027-03-02 08:00');
  await app.editMedication(medication, { strength: '40 mg', effectiveDate: '2027-03-03' });
  await app.takeDosesOnTime('2027-03-04 08:00');

  const { text } = await createAndReadReport({ range: getTrailingRange('2027-03-04', 30) });

  expect(text).toContain(
    'Lisinopril 10 mg 1 tablet · Every day at 8:00 AM Mar 1 – Mar 2, 2027 2 0 0 100% ' +
      'Lisinopril 40 mg 1 tablet · Every day at 8:00 AM Mar 3 – Mar 4, 2027 1 0 1 50%',
  );
});

it('prints a dose whose amount was corrected', async () => {
  await app.addMedication();
  await app.takeDosesOnTime('08:00');
  await app.runCommand(editIntake, { doseId: (await app.getDose('08:00')).id, amount: 4 });

  const { text } = await createAndReadReport();

  expect(text).toContain('Metformin 4 tablets 1 tablet Mar 1, 2027 at 8:00 AM 1');
});

it('says which readings the resting average covers', async () => {
  await insertReadings(app.database, [
    { date: '2027-01-01' },
    { date: '2027-02-10' },
    { date: '2027-02-20' },
    { context: 'exercise' },
  ]);

  const { text } = await createAndReadReport();

  expect(text).toContain('this whole period: 2 readings (Feb 10, 2027 – Feb 20, 2027)');
});

it.each([
  ['en-US', { width: 612, height: 792 }],
  ['en-GB', { width: 595.28, height: 841.89 }],
])('uses the paper size of %s', async (languageTag, expected) => {
  await applyTestLocale(languageTag);

  const { file } = await createReport(app, OPTIONS, () => {});

  expect((await PDFDocument.load(file.chunks[0])).getPage(0).getSize()).toEqual(expected);
});

describe('a reading with an uneven pulse', () => {
  const UNEVEN_READING = { bpm: 110, rmssdMs: null, variabilityIssue: 'unevenPulse' };

  it('is omitted from the resting average', async () => {
    await insertReadings(app.database, [{ bpm: 70 }, UNEVEN_READING]);

    expect((await createAndReadReport()).text).toContain('Resting BPM, period average 70');
  });

  it('has its own row, also as the only reading', async () => {
    await insertReadings(app.database, [UNEVEN_READING]);

    expect((await createAndReadReport()).text).toContain('Uneven pulse 1 110 110 –');
  });
});

it.each([
  ['Greek', '5 μg', '5 μg'],
  ['Polish', 'Żółć', 'Żółć'],
  ['decomposed Polish', 'Żółć'.normalize('NFD'), 'Żółć'],
  ['Cyrillic', 'Метформин', 'Метформин'],
  ['pasted text with direction controls', '\u202a5 mg\u202c \u2068daily\u2069', '5 mg daily'],
  ['a tab and a narrow space', 'at\t8:00\u202fAM', 'at 8:00 AM'],
])('prints %s without a warning', async (_title, noteText, expected) => {
  await insertNotes(app.database, [{ text: noteText }]);

  expect(await createAndReadReport()).toMatchObject({
    text: expect.stringContaining(expected),
    unsupportedTexts: [],
  });
});

it.each([
  ['Chinese', '阿司匹林', 4],
  ['emoji', '💊❤️', 2],
  ['Arabic', 'دواء', 4],
  ['Hebrew', 'תרופה', 5],
  ['Devanagari', 'दवा', 3],
  ['control characters', '\u0002\u001b\u007f\u0085', 4],
])('prints a mark for %s and reports the text', async (_title, characters, markCount) => {
  await insertNotes(app.database, [{ text: `${characters} end` }]);

  expect(await createAndReadReport()).toMatchObject({
    text: expect.stringContaining(` ${'\ufffd'.repeat(markCount)} end`),
    unsupportedTexts: [`${characters} end`],
  });
});

it('wraps a long strength without dividing a number or a unit', async () => {
  const strength = '12.5 mg / 160 mg / 1000 mg / 2500 mcg per extended release tablet';
  await app.addMedication({ strength });

  expect((await createAndReadReport()).text).toContain(strength);
});

it('prints a text with every character of the font', async () => {
  const font = fontkit.create(
    Buffer.from(await app.fileSystem.readFont('Roboto-Regular.ttf'), 'base64'),
  );
  const characters = String.fromCodePoint(...font.characterSet.filter(codePoint => codePoint > 0));
  await insertNotes(app.database, [{ text: `${characters} end` }]);

  expect((await createAndReadReport()).text).toMatch(/ABC.* end/);
});

describe('a report of several pages', () => {
  beforeEach(() => insertNumberedNotes(50));

  it('has the page number and the disclaimer on every page', async () => {
    const { pages } = await createAndReadReport();

    expect(pages).toEqual(
      [1, 2, 3].map(pageNumber =>
        expect.stringMatching(`Page ${pageNumber} of 3 .*not a medical device`),
      ),
    );
  });

  it('names the patient on every page', async () => {
    await updateProfile(app, { patientName: 'Zoë Müller' });

    const { pages } = await createAndReadReport();

    expect(pages).toEqual(Array(3).fill(expect.stringContaining('Zoë Müller')));
  });

  it('names the empty sections on the first page', async () => {
    const { pages } = await createAndReadReport();

    expect(pages[0]).toContain('No doses taken despite a warning. No pulse readings.');
  });

  it('repeats the section title and the column titles', async () => {
    const { pages } = await createAndReadReport();

    expect(pages[1]).toMatch(/^Notes \(continued\) Date About Note /);
  });

  it('loses no row', async () => {
    const { text } = await createAndReadReport();

    expect(new Set(text.match(/Entry \d+\./g)).size).toBe(50);
  });

  it('reports progress for each page', async () => {
    const onProgress = jest.fn();

    await createReport(app, OPTIONS, onProgress);

    expect(onProgress.mock.calls.flat()).toEqual([25, 50, 75, 100]);
  });
});

import { range as listIntegers } from 'es-toolkit';

import { applyTestLocale } from '../../../test/support/applyTestLocale';
import { buildMedication, buildSchedule } from '../../../test/support/builders';
import { insertDoses } from '../../../test/support/insertHistory';
import { readPdfText } from '../../../test/support/readPdfText';
import { startTestApp } from '../../../test/support/startTestApp';
import { LANGUAGES } from '../../shared/database/enums';
import { pauseMedication } from '../prescriptions/pauseCommands';
import { saveMedication } from '../prescriptions/saveMedication';
import { createMedicationList } from './createMedicationList';
import { savePatientDraft } from './patientDetails';

const DETAILS = { strength: '500 mg', purpose: 'Type 2 diabetes', instructions: 'Take with food' };

let app: Awaited<ReturnType<typeof startTestApp>>;

beforeEach(async () => {
  app = await startTestApp();
});

const createAndReadPages = async () =>
  readPdfText((await createMedicationList(app, () => {})).file.chunks[0]);

it('prints the strength, purpose, regimen, instructions and last intake', async () => {
  await app.addMedication({ ...DETAILS, doseAmount: 1.5 });
  await app.takeDosesOnTime('08:00');

  const [text] = await createAndReadPages();

  expect(text).toContain(
    'Metformin 500 mg Type 2 diabetes 1½ tablets · Every day at 8:00 AM Take with food ' +
      'Mar 1, 2027 8:00 AM · 1½ tablets',
  );
});

it('prints the name and the allergies', async () => {
  await savePatientDraft(app, { patientName: 'Ana Souza', allergies: 'Penicillin,\nLatex' });

  const [text] = await createAndReadPages();

  expect(text).toContain('Patient: Ana Souza Allergies: Penicillin; Latex');
});

it('says that blank allergies were not entered', async () => {
  await savePatientDraft(app, { allergies: ' \n' });

  const [text] = await createAndReadPages();

  expect(text).toContain('Allergies: not entered in the app. Ask the patient.');
});

it('reports allergies that the font cannot print', async () => {
  await savePatientDraft(app, { allergies: '青霉素' });

  const { unsupportedTexts } = await createMedicationList(app, () => {});

  expect(unsupportedTexts).toEqual(['Allergies: 青霉素']);
});

it('continues long instructions on another page instead of cutting them', async () => {
  await app.addMedication({ instructions: 'word '.repeat(400) });

  const pages = await createAndReadPages();

  expect(pages.join(' ').match(/word/g)).toHaveLength(400);
});

describe('fifteen medications with a taper, limits, a pause and a coming change', () => {
  const STEPS = [4, 3, 2, 1].map(amount => ({ amount, times: ['08:00'], dayCount: 3 }));
  const VARIANTS = [
    { schedules: [buildSchedule({ type: 'taper', steps: STEPS })] },
    { schedules: [buildSchedule({ type: 'prn' })], minGapHours: 6, maxPerDay: 4 },
  ];

  beforeEach(async () => {
    const medications = listIntegers(15).map(index =>
      buildMedication({
        ...DETAILS,
        instructions: 'Take with food and a full glass of water',
        schedules: [buildSchedule({ times: ['08:00', '14:00', '20:00'] })],
        ...VARIANTS[index],
      }),
    );
    for (const medication of medications) {
      await saveMedication(app, medication);
      await insertDoses(app.database, medication, [{}]);
    }
    const pause = { medicationId: medications[2].id, firstDate: '2027-03-02', lastDate: null };
    await pauseMedication(app, pause);
    await saveMedication(app, { ...medications[3], doseAmount: 2, effectiveDate: '2027-03-08' });
    await savePatientDraft(app, { patientName: 'Ana Souza', allergies: 'Penicillin, latex' });
  });

  it.each(LANGUAGES.flatMap(language => ['US', 'GB'].map(region => [language, region])))(
    'fit one page in language %s and region %s',
    async (language, region) => {
      await applyTestLocale(`en-${region}`, language);

      const pages = await createAndReadPages();

      expect(pages.map(text => text.match(/Metformin/g).length)).toEqual([15]);
    },
  );
});

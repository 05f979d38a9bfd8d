import { insertNotes } from '../../../test/support/insertHistory';
import { startTestApp } from '../../../test/support/startTestApp';
import { selectNamedNotes } from './noteQueries';

it.each([
  ['before the medication was added', '2027-02-01', 'Lisinopril'],
  ['before the change', '2027-03-02', 'Lisinopril'],
  ['after the change', '2027-03-03', 'Losartan'],
])('names the medication of a note from %s', async (_title, date, expectedName) => {
  const app = await startTestApp();
  const medication = await app.addMedication({ name: 'Lisinopril' });
  await app.takeDosesOnTime('2027-03-02 08:00');
  await app.editMedication(medication, { name: 'Losartan' });

  await insertNotes(app.database, [{ date, medicationId: medication.id }]);

  expect(await selectNamedNotes(app.database).execute()).toMatchObject([
    { medicationName: expectedName },
  ]);
});

import type { MedicationInput } from '../../../src/features/prescriptions/saveMedication';
import { summarizeSave } from '../../../src/features/prescriptions/summarizeSave';
import { buildSchedule, parseLocalTime } from '../../support/builders';
import { type FormEdit, editMedicationForm } from '../../support/editMedicationForm';
import { startWithSchedules } from '../../support/startWithSchedules';

/** Reviews `edit` on Wednesday, March 3 at 07:00, for a medication that started on March 1. */
const reviewEdit = async (edit: FormEdit, fields: Partial<MedicationInput> = {}) => {
  const app = await startWithSchedules([buildSchedule()], fields);
  await app.advanceClock('2027-03-03 07:00');
  const review = await editMedicationForm(app.services, app.medication.id, edit);
  return { ...review, summary: await summarizeSave(app.services, review.input, review.stored) };
};

describe('cautions', () => {
  it.each<[string, FormEdit, object]>([
    [
      'the days before a later first day',
      { schedule: { startDate: '2027-03-08' } },
      { kind: 'uncoveredDates', firstDate: '2027-03-03', lastDate: '2027-03-07' },
    ],
    [
      'a day between two schedules',
      {
        schedule: { endKind: 'count', totalDoseCount: '2' },
        addedSchedule: { startDate: '2027-03-06' },
      },
      { kind: 'uncoveredDates', firstDate: '2027-03-05', lastDate: '2027-03-05' },
    ],
    [
      'a weekday that two schedules omit',
      {
        schedule: { kind: 'weekdays', weekdays: [1, 3, 5] },
        addedSchedule: { kind: 'weekdays', weekdays: [2, 4, 6] },
      },
      { kind: 'uncoveredWeekdays', weekdays: [7] },
    ],
    [
      'two doses at one time',
      {
        schedule: { endKind: 'count', totalDoseCount: '2' },
        addedSchedule: { startDate: '2027-03-04' },
      },
      { kind: 'overlap' },
    ],
  ])('reports %s', async (_, edit, expected) => {
    expect((await reviewEdit(edit)).cautions).toMatchObject([expected]);
  });

  it.each<[string, FormEdit]>([
    ['a new amount from a later day', { schedule: { amount: '2' }, effectiveDate: '2027-03-08' }],
    ['one schedule on some weekdays', { schedule: { kind: 'weekdays', weekdays: [1] } }],
    [
      'a schedule that follows a counted course',
      {
        schedule: { endKind: 'count', totalDoseCount: '2' },
        addedSchedule: { startDate: '2027-03-05' },
      },
    ],
  ])('reports nothing for %s', async (_, edit) => {
    expect((await reviewEdit(edit)).cautions).toEqual([]);
  });

  it('does not repeat a conflict that the edit leaves alone', async () => {
    expect((await reviewEdit({ purpose: 'Diabetes' }, { maxPerDay: 0.5 })).cautions).toEqual([]);
  });

  it('reports a maximum that is not entered again in a new unit', async () => {
    const { cautions } = await reviewEdit({ doseUnit: 'mg', maxPerDay: '' }, { maxPerDay: 4 });
    expect(cautions).toEqual([{ kind: 'clearedField', field: 'maxPerDay' }]);
  });

  it('reports a new name that another medication has', async () => {
    const app = await startWithSchedules([buildSchedule()]);
    await app.addMedication({ name: 'Aspirin' });

    const { cautions } = await editMedicationForm(app.services, app.medication.id, {
      name: 'aspirin',
    });

    expect(cautions).toMatchObject([{ kind: 'duplicateName' }]);
  });

  it.each([
    ['2027-03-05', 'replacedChange'],
    [null, 'keptChange'],
  ])('reports a coming change for the effectiveDate %s', async (effectiveDate, kind) => {
    const app = await startWithSchedules([buildSchedule()]);
    await app.editMedication(app.medication, { doseAmount: 2, effectiveDate: '2027-03-08' });

    const { cautions } = await editMedicationForm(app.services, app.medication.id, {
      schedule: { amount: '3' },
      effectiveDate,
    });

    expect(cautions).toEqual([{ kind, date: '2027-03-08' }]);
  });
});

describe('a new strength without logged doses', () => {
  it('is a correction without a question', async () => {
    expect(await reviewEdit({ strength: '5 mg' })).toMatchObject({
      input: { isCorrection: true },
      needsLabelQuestion: false,
    });
  });

  it('is no correction when it starts on a later day', async () => {
    const { input } = await reviewEdit({ strength: '5 mg', effectiveDate: '2027-03-08' });
    expect(input.isCorrection).toBe(false);
  });
});

it('rejects a new unit from a later day', async () => {
  await expect(reviewEdit({ doseUnit: 'mg', effectiveDate: '2027-03-08' })).rejects.toThrow(
    'A new unit can only start now',
  );
});

it('projects the rest of a counted course after an edit', async () => {
  const { summary } = await reviewEdit(
    { schedule: { times: ['08:00', '20:00'] } },
    { schedules: [buildSchedule({ id: 'course', totalDoseCount: 7 })] },
  );
  expect(summary.courseByScheduleId).toEqual({
    course: { remainingCount: 5, lastDoseAt: parseLocalTime('2027-03-05 08:00') },
  });
});

it('gives the next dose and the first changed dose of a later change', async () => {
  const { summary } = await reviewEdit({ schedule: { amount: '2' }, effectiveDate: '2027-03-08' });
  expect(summary).toMatchObject({
    nextDose: { amount: 1, dueAt: parseLocalTime('2027-03-03 08:00') },
    firstChangedDose: { amount: 2, dueAt: parseLocalTime('2027-03-08 08:00') },
  });
});

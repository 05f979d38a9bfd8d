import { HISTORY_STATES } from '../../src/features/doses/dose';
import { selectNamedDoses } from '../../src/features/doses/doseRows';
import { getStreak } from '../../src/features/insights/streak';
import { listMedications } from '../../src/features/medications/medicationQueries';
import { getProfile } from '../../src/features/profile/profile';
import { openFixture, type TestApp } from '../support/backupHelpers';
import { parseLocalTime } from '../support/builders';

// The fixtures are files that a release wrote. They never change, and every version must open them.
const FILE_NAMES = ['database-v1.sql', 'backup-v1.json', 'database-v2.sql', 'backup-v2.json'];

describe.each(FILE_NAMES)('%s', fileName => {
  let app: TestApp;

  beforeAll(async () => {
    app = await openFixture(fileName, '2027-03-02 08:05');
  });

  it('has the profile', async () => {
    expect(await getProfile(app.database)).toMatchObject({
      birthYear: 1960,
      snoozeMinutes: 15,
      theme: 'dark',
    });
  });

  it('has the medications with their schedules', async () => {
    expect(await listMedications(app)).toMatchObject([
      {
        name: 'Amoxicillin',
        doseUnit: 'mL',
        schedules: [{ type: 'hourInterval', intervalHours: 8, totalDoseCount: 6 }],
      },
      { name: 'Ibuprofen', status: 'archived', maxPerDay: 3, schedules: [{ type: 'prn' }] },
      { name: 'Metformin', stockCount: 27, schedules: [{ type: 'daily', times: ['08:00'] }] },
      {
        name: 'Warfarin',
        schedules: expect.arrayContaining([
          expect.objectContaining({ type: 'weekdays', weekdays: [2, 5], amount: 0.5 }),
          expect.objectContaining({
            type: 'cycle',
            cycleOnDays: 1,
            cycleOffDays: 6,
            endDate: '2027-06-30',
          }),
        ]),
      },
    ]);
  });

  it('has the dose history', async () => {
    const doses = await selectNamedDoses(app.database)
      .where('state', 'in', HISTORY_STATES)
      .orderBy('name')
      .orderBy('scheduledAt')
      .execute();

    expect(doses).toMatchObject([
      { medicationId: 'amoxicillin', state: 'missed', date: '2027-03-02' },
      { medicationId: 'amoxicillin', state: 'skipped', amount: 5 },
      { medicationId: 'ibuprofen', state: 'taken', scheduledAt: null, amount: 4, overdoseFlag: 1 },
      { medicationId: 'metformin', state: 'taken', actedAt: parseLocalTime('2027-03-01 08:00') },
      { medicationId: 'metformin', state: 'taken', strength: '500 mg' },
      { medicationId: 'metformin', state: 'taken', deductedStock: 1 },
    ]);
  });

  it('has the notes, linked to their medication and their reading', async () => {
    const notes = await app.database
      .selectFrom('note')
      .leftJoin('reading', 'reading.noteId', 'note.id')
      .select(['text', 'mood', 'medicationId', 'bpm'])
      .orderBy('text')
      .execute();

    expect(notes).toEqual([
      { text: 'Nausea', mood: 2, medicationId: 'metformin', bpm: null },
      { text: 'Slept well 😴', mood: null, medicationId: null, bpm: 72 },
    ]);
  });

  it('has the streak', async () => {
    expect(await getStreak(app.database)).toMatchObject({ current: 1, best: 1 });
  });

  it('schedules the snooze and the next reminder', async () => {
    const notifications = await app.notifier.listScheduled();

    expect(notifications.map(({ at }) => at)).toEqual(
      expect.arrayContaining(['2027-03-02 08:20', '2027-03-02 16:00'].map(parseLocalTime)),
    );
  });
});

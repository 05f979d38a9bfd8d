import type { Database, MedicationRow, ZoneChangeRow } from '../../shared/database/schema';
import type { DataServices } from '../../shared/services/services';
import { getUtcOffsetMinutes } from '../../shared/time/utcOffset';
import { truncateToMinute } from '../../shared/time/wallTime';
import type { Medication } from '../medications/medication';
import { updateMedicationRow } from '../medications/medicationCommands';
import { getMedicationRow } from '../medications/medicationQueries';
import { isRequired, MISSED_TIMEOUT_MS } from './dose';
import { insertNewDoses } from './doseRows';
import { MAX_ZONE_SHIFT_MS, type DoseFacts } from './projection/doseFacts';
import { getDoseFacts } from './projection/loadDoseFacts';
import { projectDoses, projectTimeline } from './projection/projectDoses';

export type Zone = { timeZone: string; utcOffsetMinutes: number };

/** What a change of the time zone means for one medication. */
export type TravelGap = {
  medication: Medication;
  nextDoseAt: number;
  /** The time from the last intake to `nextDoseAt`. Null when nothing was taken yet. */
  gapMs: number | null;
  canKeepHomeTime: boolean;
};

export const getDeviceZone = ({ clock }: DataServices): Zone => ({
  timeZone: clock.getTimeZone(),
  utcOffsetMinutes: getUtcOffsetMinutes(clock.getNow()),
});

const toHomeColumns = (zone: Zone | null) => ({
  homeTimeZone: zone?.timeZone ?? null,
  homeUtcOffsetMinutes: zone?.utcOffsetMinutes ?? null,
});

/** Moves the clock times of `medication` from `now` on to `homeZone`, or to the device's for null. */
export const setHomeZone = async (
  transaction: Database,
  medication: MedicationRow,
  { homeZone, deviceZone, now }: { homeZone: Zone | null; deviceZone: Zone; now: number },
): Promise<void> => {
  const previousUtcOffsetMinutes = medication.homeUtcOffsetMinutes ?? deviceZone.utcOffsetMinutes;
  if (previousUtcOffsetMinutes !== (homeZone ?? deviceZone).utcOffsetMinutes) {
    await transaction
      .insertInto('zoneChange')
      .values({
        medicationId: medication.id,
        changedAt: now,
        previousTimeZone: medication.homeTimeZone ?? deviceZone.timeZone,
        previousUtcOffsetMinutes,
      })
      .execute();
  }
  await updateMedicationRow(transaction, medication.id, toHomeColumns(homeZone));
};

/** Stores the misses again that a deleted zone change at `changedAt` had replaced. */
const restoreReplacedMisses = async (
  transaction: Database,
  { medicationId, changedAt }: ZoneChangeRow,
  now: number,
) => {
  const syncedAt = changedAt - MAX_ZONE_SHIFT_MS;
  const facts = await getDoseFacts(transaction, now, medicationId);
  const misses = projectTimeline({ ...facts, syncedAt }, now, { end: now }).filter(
    ({ id, state, scheduledAt }) =>
      state === 'missed' && scheduledAt > syncedAt && !facts.outcomeById.has(id),
  );
  await insertNewDoses(transaction, misses);
};

/** Returns the doses of a medication to the UTC offset that its last zone change left. */
export const keepHomeTime = (services: DataServices, medicationId: string): Promise<void> =>
  services.database.transaction().execute(async transaction => {
    const now = services.clock.getNow();
    const facts = await getDoseFacts(transaction, now, medicationId);
    const change = facts.zoneChanges.at(-1);
    if (!change || facts.medication.homeTimeZone !== null) {
      return;
    }
    const homeZone = {
      timeZone: change.previousTimeZone,
      utcOffsetMinutes: change.previousUtcOffsetMinutes,
    };
    const hasAffectedHistory =
      now - change.changedAt >= MISSED_TIMEOUT_MS ||
      [...facts.outcomeById.keys()].some(doseId => doseId.endsWith(`@${change.id}`));
    if (hasAffectedHistory) {
      const deviceZone = getDeviceZone(services);
      await setHomeZone(transaction, facts.medication, { homeZone, deviceZone, now });
    } else {
      await transaction.deleteFrom('zoneChange').where('id', '=', change.id).execute();
      await updateMedicationRow(transaction, medicationId, toHomeColumns(homeZone));
      await restoreReplacedMisses(transaction, change, now);
    }
  });

export const followLocalTime = (services: DataServices, medicationId: string): Promise<void> =>
  services.database.transaction().execute(async transaction =>
    setHomeZone(transaction, await getMedicationRow(transaction, medicationId), {
      homeZone: null,
      deviceZone: getDeviceZone(services),
      now: services.clock.getNow(),
    }),
  );

export const dismissTimeZoneNotice = async ({ database }: DataServices): Promise<void> => {
  await database.updateTable('syncState').set({ hasTimeZoneNotice: 0 }).execute();
};

/** Returns null for a medication with no coming dose. */
export const getTravelGap = (facts: DoseFacts, now: number): TravelGap | null => {
  const { medication, intakes, zoneChanges } = facts;
  const nextDose = projectDoses(facts, now, { end: now, extraCount: 1 }).find(isRequired);
  if (!nextDose) {
    return null;
  }
  const lastIntake = intakes.at(-1);
  const hasClockTimes = medication.schedules.some(
    ({ type }) => type !== 'hourInterval' && type !== 'prn',
  );
  return {
    medication,
    nextDoseAt: nextDose.dueAt,
    gapMs: lastIntake ? Math.max(0, nextDose.dueAt - truncateToMinute(lastIntake.actedAt)) : null,
    canKeepHomeTime: hasClockTimes && zoneChanges.length > 0 && medication.homeTimeZone === null,
  };
};

import { millisecondsInDay } from 'date-fns/constants';
import { sql, type RawBuilder } from 'kysely';

import type {
  Database,
  MedicationRow,
  PauseRow,
  RegimenRow,
  ZoneChangeRow,
} from '../../../shared/database/schema';
import { selectJsonArray } from '../../../shared/database/selectJsonArray';
import { selectValues } from '../../../shared/database/selectValues';
import { roundAmount } from '../../medications/amounts';
import { toMedication } from '../../medications/medication';
import { selectRegimensFrom } from '../../medications/medicationQueries';
import { PAUSE_COLUMNS } from '../../medications/pause';
import { REGIMEN_COLUMNS, toRegimen } from '../../medications/regimen';
import { MAX_PERIOD_DAYS } from '../../schedules/schedule';
import { DOSE_COLUMNS } from '../doseRows';
import { INTAKE_COLUMNS, type Intake } from '../limits/intake';
import { MAX_ZONE_SHIFT_MS, type DoseFacts, type Outcome, type Snooze } from './doseFacts';

const MAX_PERIOD_MS = MAX_PERIOD_DAYS * millisecondsInDay;

const ZONE_CHANGE_COLUMNS = [
  'id',
  'medicationId',
  'changedAt',
  'previousTimeZone',
  'previousUtcOffsetMinutes',
] as const;

type CountedRegimenRow = RegimenRow & { outcomeCounts: string };

type FactsRow = MedicationRow &
  Pick<DoseFacts, 'replayStart' | 'settledBefore'> &
  Record<'regimens' | 'zoneChanges' | 'pauses' | 'outcomes' | 'snoozes' | 'intakes', string>;

// In these subqueries, `medication` is the outer row, with its `replayStart` and `settledBefore`.

/** Selects the time of the last outcome that is `MAX_ZONE_SHIFT_MS` or more before `instant`, or 0. */
const selectEarlierOutcomeTime = (instant: RawBuilder<unknown>) => sql`coalesce(
  (select scheduledAt from doseEvent
   where medicationId = medication.id and scheduledAt <= ${instant} - ${MAX_ZONE_SHIFT_MS}
     and state != 'pending'
   order by scheduledAt desc limit 1),
  0)`;

// The concatenation keeps the counts as text in the JSON of their regimen.
const REGIMENS = sql`
  select *,
    (select json_group_object(schedule.value ->> 'id',
      (select count(*) from doseEvent
       where medicationId = medication.id and scheduleId = schedule.value ->> 'id'
         and scheduledAt > unixepoch(schedule.value ->> 'startDate') * 1000 - ${2 * MAX_ZONE_SHIFT_MS}
         and date >= schedule.value ->> 'startDate'
         and state != 'pending' and (state != 'missed' or scheduledAt <= settledBefore
           or scheduledAt < (select trackedFrom from regimen where id = regimenId))))
     from json_each(schedules) as schedule
     where schedule.value ->> 'totalDoseCount' is not null) || '' as outcomeCounts
  from (${selectRegimensFrom(sql.ref('replayStart'))})`;

const ZONE_CHANGES = sql`
  select * from zoneChange
  where medicationId = medication.id and changedAt >= coalesce(
    (select max(changedAt) from zoneChange
     where medicationId = medication.id and changedAt < replayStart),
    replayStart)
  order by changedAt, id`;

const PAUSES = sql`
  select * from pause
  where medicationId = medication.id and coalesce(resumedAt, replayStart) >= replayStart
    and (lastDate is null or unixepoch(lastDate) * 1000 > replayStart - ${2 * MAX_ZONE_SHIFT_MS})
  order by firstDate`;

const SNOOZES = sql`
  select doseId, date, iif(savedAt <= now, snoozedUntil, null) as snoozedUntil from snooze
  where medicationId = medication.id and snoozedUntil >= replayStart`;

/** Selects, for each interval that counts from its last dose, the id of one recent dose. */
const selectLastIntervalDoseIds = (
  column: 'scheduledAt' | 'actedAt',
  condition: RawBuilder<unknown>,
) => sql`
  select
    (select id from doseEvent
     where medicationId = medication.id and scheduleId = schedule.value ->> 'id'
       and ${sql.ref(column)} >= replayStart - ${2 * MAX_PERIOD_MS} and ${condition}
     order by ${sql.ref(column)} desc limit 1)
  from (${selectRegimensFrom(sql.ref('replayStart'))}), json_each(schedules) as schedule
  where schedule.value ->> 'countsFromLastDose'`;

/** Such an interval needs its last outcome and its last intake, also from before `replayStart`. */
const LAST_INTERVAL_OUTCOME_IDS = sql`
  ${selectLastIntervalDoseIds('scheduledAt', sql`scheduledAt <= replayStart and state != 'pending'`)}
  union all
  ${selectLastIntervalDoseIds('actedAt', sql`actedAt <= now and state = 'taken'`)}`;

// The upper bound matters only while the clock is years behind.
const OUTCOMES = sql`
  select * from doseEvent
  where medicationId = medication.id and state != 'pending'
    and scheduledAt between replayStart and now + ${2 * MAX_PERIOD_MS}
  union all
  select * from doseEvent where id in (${LAST_INTERVAL_OUTCOME_IDS}) and scheduledAt < replayStart
  order by scheduledAt`;

const INTAKES = sql`
  select doseEvent.*, doseUnit as unit from doseEvent join regimen on regimen.id = regimenId
  where doseEvent.medicationId = medication.id and state = 'taken' and actedAt <= now
    and actedAt >= coalesce(
      (select max(actedAt) from doseEvent
       where medicationId = medication.id and state = 'taken'
         and actedAt <= syncedAt - ${2 * MAX_ZONE_SHIFT_MS}),
      0)
  order by actedAt`;

const JSON_COLUMNS = sql`
  ${selectJsonArray<CountedRegimenRow>([...REGIMEN_COLUMNS, 'outcomeCounts'], REGIMENS)} as regimens,
  ${selectJsonArray<ZoneChangeRow>(ZONE_CHANGE_COLUMNS, ZONE_CHANGES)} as zoneChanges,
  ${selectJsonArray<PauseRow>(PAUSE_COLUMNS, PAUSES)} as pauses,
  ${selectJsonArray<Outcome>(DOSE_COLUMNS, OUTCOMES)} as outcomes,
  ${selectJsonArray<Snooze>(['doseId', 'date', 'snoozedUntil'], SNOOZES)} as snoozes,
  ${selectJsonArray<Intake>(INTAKE_COLUMNS, INTAKES)} as intakes`;

const toDoseFacts = (factsRow: FactsRow & { now: number; syncedAt: number }): DoseFacts => {
  const { replayStart, settledBefore, now, syncedAt, ...columns } = factsRow;
  const { regimens, zoneChanges, pauses, outcomes, snoozes, intakes, ...row } = columns;
  const history = {
    regimens: (JSON.parse(regimens) as CountedRegimenRow[]).map(
      ({ outcomeCounts, ...regimen }) => ({
        ...toRegimen(regimen),
        outcomeCountByScheduleId: JSON.parse(outcomeCounts) as Record<string, number>,
      }),
    ),
    pauses: JSON.parse(pauses) as PauseRow[],
  };
  return {
    ...history,
    medication: toMedication(row, history, now),
    replayStart,
    settledBefore,
    syncedAt,
    zoneChanges: JSON.parse(zoneChanges) as ZoneChangeRow[],
    outcomeById: new Map(
      (JSON.parse(outcomes) as Outcome[]).map(outcome => [
        outcome.id,
        { ...outcome, amount: roundAmount(outcome.amount) },
      ]),
    ),
    snoozeByDoseId: new Map(
      (JSON.parse(snoozes) as Snooze[]).map(snooze => [snooze.doseId, snooze]),
    ),
    intakes: JSON.parse(intakes) as Intake[],
  };
};

/** Reads the facts of `medicationIds`, or of every medication, in one statement. */
export const loadDoseFacts = async (
  database: Database,
  now: number,
  medicationIds?: string[],
): Promise<DoseFacts[]> => {
  const filter = medicationIds ? sql`where id in ${selectValues(medicationIds)}` : sql``;
  const { rows } = await sql<FactsRow & { now: number; syncedAt: number }>`
    with
      settled as materialized (
        select medication.*, ${now} as now, min(syncedAt, ${now}) as syncedAt,
          ${selectEarlierOutcomeTime(sql`min(syncedAt, ${now})`)} as settledBefore
        from medication, syncState ${filter}),
      replayed as materialized (
        select *, ${selectEarlierOutcomeTime(sql.ref('settledBefore'))} as replayStart
        from settled as medication)
    select *, ${JSON_COLUMNS} from replayed as medication`.execute(database);
  return rows.map(toDoseFacts);
};

export const findDoseFacts = async (
  database: Database,
  now: number,
  medicationId: string,
): Promise<DoseFacts | undefined> => (await loadDoseFacts(database, now, [medicationId]))[0];

export const getDoseFacts = async (
  database: Database,
  now: number,
  medicationId: string,
): Promise<DoseFacts> => {
  const facts = await findDoseFacts(database, now, medicationId);
  if (!facts) {
    throw new RangeError(`medicationId must refer to a medication, received ${medicationId}`);
  }
  return facts;
};

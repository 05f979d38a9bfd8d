import type { DataServices } from '../../shared/services/services';
import type { DoseFacts } from '../doses/projection/doseFacts';
import { loadDoseFacts } from '../doses/projection/loadDoseFacts';
import { isCourseFinished } from '../doses/stockForecast';
import { countUntakenDoses } from './courseEnd';

export type CourseState = {
  /** The input of the stock forecast, which is computed only for a medication that is displayed. */
  facts: DoseFacts;
  loadedAt: number;
  isFinished: boolean;
  /** The skipped and missed doses of a counted course that has ended. */
  untakenDoseCount: number;
};

/** Returns the state of each active medication's course, by medication id. */
export const loadCourseStates = async ({
  clock,
  database,
}: DataServices): Promise<Map<string, CourseState>> => {
  const loadedAt = clock.getNow();
  const states = new Map<string, CourseState>();
  for (const facts of await loadDoseFacts(database, loadedAt)) {
    const { medication } = facts;
    if (medication.status === 'active') {
      const isFinished = isCourseFinished(facts, loadedAt);
      const untakenDoseCount = await countUntakenDoses(database, medication);
      states.set(medication.id, { facts, loadedAt, isFinished, untakenDoseCount });
    }
  }
  return states;
};

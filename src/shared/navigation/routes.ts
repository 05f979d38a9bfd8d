import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ReadingContext, VariabilityIssue } from '../database/enums';

/** A finished measurement that is not saved yet. */
export type Measurement = {
  takenAt: number;
  context: ReadingContext;
  bpm: number;
  rmssdMs: number | null;
  sdnnMs: number | null;
  variabilityIssue: VariabilityIssue | null;
  beatIntervalsMs: number[];
  quality: number;
};

/** `doseChange` shows only the amount, the schedules and the day from which they change. */
export type MedicationEditorView = 'details' | 'history' | 'doseChange';

/** A note or a reading that the Journal must bring into view. `filter` is the one that lists it. */
export type SavedEntry = { id: string; filter: 'notes' | 'readings' };

export type TabRoutes = {
  Today: undefined;
  Medications: undefined;
  Journal: { savedEntry?: SavedEntry } | undefined;
  Insights: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** Without `medicationId` the editor creates a medication. `view` defaults to `details`. */
  MedicationEditor: { medicationId: string; view?: MedicationEditorView } | undefined;
  Measure: undefined;
  Result: { measurement: Measurement };
  /** Without `noteId` the editor creates a note. */
  NoteEditor: { noteId: string } | undefined;
  Report: undefined;
  Settings: undefined;
};

export type StackScreenProps<Route extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Route
>;

export const MEDICATION_FORMS = [
  'tablet',
  'capsule',
  'caplet',
  'syrup',
  'suspension',
  'injection',
  'drops_eye',
  'drops_ear',
  'drops_oral',
  'inhaler',
  'spray',
  'cream',
  'ointment',
  'patch',
  'suppository',
  'powder',
  'lozenge',
  'other',
] as const;
export type MedicationForm = (typeof MEDICATION_FORMS)[number];

export const MEDICATION_COLORS = [
  'white',
  'yellow',
  'orange',
  'red',
  'magenta',
  'indigo',
  'blue',
  'teal',
  'green',
  'brown',
] as const;
export type MedicationColor = (typeof MEDICATION_COLORS)[number];

export const DOSE_UNITS = [
  'tablet',
  'capsule',
  'caplet',
  'mL',
  'mg',
  'mcg',
  'g',
  'unit',
  'injection',
  'drop',
  'puff',
  'spray',
  'application',
  'patch',
  'suppository',
  'sachet',
  'scoop',
  'teaspoon',
  'lozenge',
  'dose',
] as const;
export type DoseUnit = (typeof DOSE_UNITS)[number];

export const MEDICATION_STATUSES = ['active', 'archived'] as const;
export type MedicationStatus = (typeof MEDICATION_STATUSES)[number];

export const PAUSE_KINDS = ['pause', 'archive'] as const;
export type PauseKind = (typeof PAUSE_KINDS)[number];

/** An `unknown` dose fell between a backup and its restore. It counts only toward a course. */
export const DOSE_STATES = ['pending', 'taken', 'skipped', 'missed', 'unknown'] as const;
export type DoseState = (typeof DOSE_STATES)[number];

export const READING_CONTEXTS = ['resting', 'exercise', 'other'] as const;
export type ReadingContext = (typeof READING_CONTEXTS)[number];

export const VARIABILITY_ISSUES = ['unevenPulse', 'weakSignal'] as const;
export type VariabilityIssue = (typeof VARIABILITY_ISSUES)[number];

export const NOTE_TYPES = ['symptom', 'mood', 'side_effect'] as const;
export type NoteType = (typeof NOTE_TYPES)[number];

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const LANGUAGES = ['en', 'es', 'de', 'fr', 'pt-BR', 'ru'] as const;
export type Language = (typeof LANGUAGES)[number];

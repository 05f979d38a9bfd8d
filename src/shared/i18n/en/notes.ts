export const notes = {
  types: { symptom: 'Symptom', mood: 'Mood', side_effect: 'Side effect' },
} as const;

export const measure = {
  contexts: { resting: 'Resting', exercise: 'After exercise', other: 'Other' },
} as const;

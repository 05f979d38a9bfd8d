export const medications = {
  refill: {
    title: 'Refill {{name}}',
    current: 'You have {{amount}} now.',
    amount: 'Amount to add',
    add: 'Add to stock',
    added: 'Added {{amount}} to {{name}}',
    tooLarge: 'Stock can be at most 1,000,000.',
  },
} as const;

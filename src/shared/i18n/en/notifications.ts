export const notifications = {
  channelName: 'Medication reminders',
  buttons: {
    singleDose: { take: 'Take', skip: 'Skip', snooze: 'Snooze' },
    doseGroup: { take: 'Take all', skip: 'Skip all', snooze: 'Snooze' },
  },
} as const;

export const notifications = {
  channelName: 'Medication reminders',
  buttons: {
    singleDose: { take: 'Take', skip: 'Skip', snooze: 'Snooze' },
    doseGroup: { take: 'Take all', skip: 'Skip all', snooze: 'Snooze' },
  },
  reminderTitle_one: '{{count}} medication due at {{time}}',
  reminderTitle_other: '{{count}} medications due at {{time}}',
  repeatTitle_one: '{{count}} medication still due from {{time}}',
  repeatTitle_other: '{{count}} medications still due from {{time}}',
  doseLine: '{{name}}: {{amount}}',
  moreDoses: 'and {{count}} more',
  hiddenNamesBody: 'Open Dosebeat to see what to take.',
  review: {
    title: 'A dose is not logged yet',
    namedTitle: '{{name}} is not logged yet',
    body: 'Tap to check it in Dosebeat before you take it.',
  },
  refill: {
    title: 'Time to refill',
    body: 'A medication is running low.',
    namedBody: '{{name}} is running low.',
  },
  queueExhausted: {
    title: 'Open Dosebeat to keep your reminders coming',
    body: 'A dose is due now, and no further reminders are scheduled.',
  },
  saveFailure: {
    title: 'Your answer may not have been saved',
    body: 'Open Dosebeat to check this dose. Your phone’s storage may be full.',
  },
  testReminder: {
    title: 'Test reminder',
    body: 'Reminders from Dosebeat reach you like this.',
  },
} as const;

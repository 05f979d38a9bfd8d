export const settings = {
  title: 'Settings',
  reminders: {
    title: 'Reminders',
    snooze: 'Snooze length',
    snoozeField: 'Remind me again after',
    snoozeMinutes: '{{count}} minutes',
    repeat: 'Repeat reminder',
    repeatText: 'Remind me once more after 30 minutes if a dose is not logged.',
    showNames: 'Show medication names',
    showNamesText: 'Anyone who sees your lock screen can read them.',
  },
  status: {
    title: 'Reminder status',
    linkHint: 'Opens your phone’s settings',
    scheduledUntil: 'Reminders are scheduled until {{dateTime}}.',
    scheduledText: 'Later ones are added each time you open Dosebeat.',
    noneScheduled: 'No reminders are scheduled.',
    noneScheduledText: 'They start when a medication has a dose coming up.',
    blocked: 'Reminders cannot reach you.',
    blockedText: 'Tap the marked setting below to turn them on.',
    notifications: {
      label: 'Notifications',
      ok: 'Allowed',
      problem: 'Off. Tap to allow them.',
    },
    reminderChannel: {
      label: 'Medication reminders',
      ok: 'Not blocked',
      problem: 'Blocked. Tap to turn them on.',
    },
    exactAlarms: {
      label: 'Exact alarms',
      ok: 'Allowed',
      problem: 'Off, so reminders may be late. Tap to allow “Alarms & reminders”.',
    },
    batteryOptimization: {
      label: 'Battery optimization',
      ok: 'Off for Dosebeat, as recommended',
      problem: 'On, so reminders may be late. Tap to turn it off for Dosebeat.',
    },
    sendTest: 'Send a test reminder',
    testSent: 'A test reminder arrives in {{seconds}} seconds. Lock your phone to see it there.',
    testBlocked: 'Turn reminders on first, then send the test again.',
  },
  general: { title: 'General', disclaimer: 'Medical disclaimer' },
  birthYear: {
    label: 'Birth year',
    hint: 'Four digits, such as 1958',
    text: 'Used only for your heart rate zones and biological age estimate.',
    remove: 'Remove birth year',
    errors: {
      incomplete: 'Enter all four digits, such as 1958.',
      invalid: 'Enter only the year, such as 1958.',
      outOfRange: 'Enter a year from {{minYear}} to {{maxYear}}.',
    },
  },
  theme: {
    label: 'Theme',
    text: '“System” follows your phone’s light or dark setting.',
    options: { system: 'System', light: 'Light', dark: 'Dark' },
  },
  privacy: {
    title: 'Privacy',
    lookup: 'Look up names online',
    lookupText:
      'Suggests medication names. What you type in the name field goes to DailyMed, a service of the US National Library of Medicine.',
    statementTitle: 'No data is collected',
    statementText:
      'Your medications, readings and notes stay on this phone unless you share a report or a backup yourself.',
  },
} as const;

export const onboarding = {
  appName: 'Dosebeat',
  tagline: 'Every dose on time, every beat in view.',
  progress: 'Step {{stepNumber}} of {{stepCount}}',
  notNow: 'Not now',
  disclaimer: {
    title: 'Before you start',
    action: 'I understand and accept',
    summary:
      'For information, fitness and wellness only. Dosebeat is not a medical device and does not diagnose or treat any condition. Readings are for reference. Ask a health professional before changing medication or exercise.',
    purpose: {
      title: 'Not a medical device',
      text: 'Dosebeat is for information, fitness and wellness only. It does not diagnose or treat any condition.',
    },
    readings: {
      title: 'Readings are for reference',
      text: 'A pulse from the camera can be wrong.',
    },
    advice: {
      title: 'Ask a professional first',
      text: 'Talk to your doctor or pharmacist before you change your medication or exercise.',
    },
  },
  birthYear: {
    title: 'What year were you born?',
    text: 'This is optional. It is used only for your heart rate zones and biological age estimate.',
    action: 'Continue',
    restoreTitle: 'Moving from another phone?',
    restoreText: 'Finish these steps, then restore your backup file in Settings.',
  },
  notifications: {
    title: 'Turn on reminders',
    text: 'They appear on your lock screen.',
    action: 'Allow reminders',
  },
  exactAlarms: {
    title: 'Get reminders on time',
    text: 'Your phone may hold reminders back to save power. To get them on time, turn on “Alarms & reminders” for Dosebeat, then come back here.',
    action: 'Open phone settings',
  },
  sample: {
    medicationName: 'Lisinopril',
    strength: '10 mg',
    hidden: 'Names hidden',
    shown: 'Names shown',
    selected: 'Your choice',
  },
} as const;

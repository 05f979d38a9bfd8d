export const backup = {
  title: 'Your data',
  explanation:
    'Your data is only on this phone. Keep a backup somewhere else, in case you lose or replace it. Anyone with the backup file can read it.',
  percent: '{{percent}}%',
  keepOpen: 'Please keep Dosebeat open.',
  backUp: {
    label: 'Back up',
    detail: 'Save everything to a file',
    progress: 'Making your backup',
    failedTitle: 'The backup could not be made',
    failedText: 'Your data is unchanged. Check that your phone has free space, then try again.',
  },
  restore: {
    label: 'Restore',
    detail: 'Replace everything with a backup',
    checking: 'Checking the file',
    title: 'Restore this backup?',
    createdAt: 'Made on {{date}} at {{time}}',
    contents: {
      medications: 'Medications',
      doses: 'Doses',
      readings: 'Pulse readings',
      notes: 'Notes',
    },
    recordCount: '{{recordCount, number}}',
    warningTitle: 'This replaces everything now in Dosebeat',
    warningText:
      'Doses since the backup will show as missed or due, even if you took them. Do not take them again.',
    confirm: 'Replace my data',
    progress: 'Restoring your backup',
    done: 'Your backup was restored.',
  },
  rejection: {
    text: '{{advice}} Nothing was changed.',
    tooLarge: {
      title: 'This file is too large',
      advice: 'A backup can be up to {{maxMegabytes}} MB. Check that you chose the right file.',
    },
    unreadable: {
      title: 'This file could not be opened',
      advice: 'Save a copy of it on this phone, then choose that copy.',
    },
    truncated: {
      title: 'This file is incomplete',
      advice:
        'Part of it is missing or damaged. Copy or download it again, or choose another backup.',
    },
    unknownFormat: {
      title: 'This is not a Dosebeat backup',
      advice: 'Look for a file whose name starts with “dosebeat-backup”.',
    },
    newerVersion: {
      title: 'This backup is from a newer Dosebeat',
      advice: 'Update Dosebeat on this phone, then try again.',
    },
    invalidValue: {
      title: 'This backup is damaged',
      advice: 'It has a missing or impossible date, amount or other detail. Choose another backup.',
    },
    inconsistent: {
      title: 'This backup has entries that do not match',
      advice: 'Some entries are missing, repeated or contradict each other. Choose another backup.',
    },
    tooOld: {
      title: 'This backup is too old',
      advice:
        'Too many doses have passed since it was made. Check the date on this phone, or choose a newer backup.',
    },
  },
  deleteAll: {
    label: 'Delete all data',
    title: 'Delete all data?',
    text: 'This removes every medication, dose, pulse reading and note from this phone and stops all reminders. It cannot be undone.',
    keyword: 'DELETE',
    field: 'Type {{keyword}} to confirm',
    confirm: 'Delete everything',
    done: 'All your data was deleted.',
  },
} as const;

export const journal = {
  title: 'Journal',
  addNote: 'Add note',
  filterLabel: 'Entries to show',
  filters: { all: 'All', doses: 'Doses', readings: 'Readings', notes: 'Notes' },
  dose: {
    takenAt: 'Taken at {{time}}',
    takenOnOtherDate: 'Taken {{dateTime}}',
    flagged: '{{intake}} despite a warning',
  },
  reading: {
    label: 'Pulse',
    bpm: '{{bpm}} BPM',
    variability: 'Variability {{rmssd}} ms',
    note: '“{{text}}”',
    title: 'Pulse reading',
    measuredAt: 'Measured {{dateTime}}',
    updated: 'Reading updated',
    deleted: 'Reading deleted',
    delete: 'Delete reading',
    deleteTitle: 'Delete this reading?',
    deleteText: 'This cannot be undone.',
    deleteWithNoteText: 'Its note is deleted too. This cannot be undone.',
  },
  note: {
    mood: 'Feeling: {{word}}',
    reading: 'Pulse: {{bpm}} BPM',
  },
  empty: {
    all: {
      title: 'Your journal is empty',
      text: 'The doses you log, your pulse readings and your notes appear here.',
      action: 'Write a note',
    },
    doses: {
      title: 'No doses yet',
      text: 'Doses appear here once they are taken, skipped or missed.',
      action: 'Go to Today',
    },
    readings: {
      title: 'No readings yet',
      text: 'Your phone’s camera can measure your pulse in half a minute.',
      action: 'Measure your pulse',
    },
    notes: {
      title: 'No notes yet',
      text: 'Keep track of symptoms, your mood and side effects.',
      action: 'Write a note',
    },
  },
} as const;

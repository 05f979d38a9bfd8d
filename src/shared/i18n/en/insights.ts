export const insights = {
  title: 'Insights',
  period: 'Period',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  noValue: '–',
  percent: '{{percent}}%',
  extent: '{{min}}–{{max}}',
  measure: 'Measure your pulse',
  openReport: 'Report for your doctor',
  adherence: {
    title: 'Adherence',
    summary_one: '{{taken}} of {{count}} scheduled dose taken',
    summary_other: '{{taken}} of {{count}} scheduled doses taken',
    empty:
      'No scheduled doses to count in this period. Once you take or skip one, the share you took appears here.',
    taken: 'Taken',
    skipped: 'Skipped',
    missed: 'Missed',
    currentStreak: 'Current streak',
    bestStreak: 'Best streak',
  },
  metrics: {
    bpm: {
      title: 'Heart rate',
      unit: 'BPM',
      empty: 'No pulse readings in this period. Take one to start your chart.',
    },
    rmssdMs: {
      title: 'Heart rate variability',
      unit: 'ms',
      empty:
        'Nothing to show in this period. This needs a clear pulse reading, so keep your finger still for the full 30 seconds.',
    },
  },
  trend: {
    latest: 'Latest reading\n{{contextLabel}} · {{dateTime}}',
    chart: '{{title}} chart, {{firstDate}} to {{lastDate}}',
    average: 'Average {{average}} {{unit}}',
    series_one: '{{count}} reading',
    series_other: '{{count}} readings, {{extent}} {{unit}}',
    explanation_one: 'Each mark is one day’s average. A bar shows its lowest to highest reading.',
    explanation_other:
      'Each mark is the average of {{count}} days. A bar shows their lowest to highest reading.',
  },
  resting: {
    title: 'Resting average',
    summary: 'From your last {{count}} resting readings',
    missing_one: 'Take {{count}} more pulse reading while resting.',
    missing_other: 'Take {{count}} more pulse readings while resting.',
  },
  biologicalAge: {
    title: 'Biological age',
    unit_one: 'year',
    unit_other: 'years',
    summary:
      'Based on your age ({{age}}), your resting average and your adherence in the last {{dayCount}} days',
    missing: 'To see your estimate:',
    missingBirthYear: 'Add your birth year in Settings.',
    missingDoses: 'Log a scheduled dose. The last {{dayCount}} days count.',
    openSettings: 'Add birth year',
    disclaimer: 'This is an estimate for motivation only, not a medical result.',
  },
} as const;

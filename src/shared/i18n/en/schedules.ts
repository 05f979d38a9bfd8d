export const schedules = {
  asNeeded: 'As needed',
  cycle_one: '{{count}} day on, {{offDays}} off, at {{times}}',
  cycle_other: '{{count}} days on, {{offDays}} off, at {{times}}',
  everyDays_one: 'Every day at {{times}}',
  everyDays_other: 'Every {{count}} days at {{times}}',
  everyHours_one: 'Every hour',
  everyHours_other: 'Every {{count}} hours',
  weekdays: '{{weekdays}} at {{times}}',
  period: {
    from: '{{schedule}}, starting {{startDate}}',
    through: '{{schedule}}, through {{endDate}}',
    fromThrough: '{{schedule}}, from {{startDate}} through {{endDate}}',
    doseCount_one: '{{schedule}}, for {{count}} dose',
    doseCount_other: '{{schedule}}, for {{count}} doses',
  },
  course: {
    lastDose: 'The last dose is {{dateTime}}.',
    ended: 'The last dose was {{dateTime}}.',
    passedToday_one:
      'Today’s {{times}} dose has already passed and counts toward the total. If you have not begun, choose a later start.',
    passedToday_other:
      'Today’s {{times}} doses have already passed and count toward the total. If you have not begun, choose a later start.',
    countedFrom_other: 'Doses are counted from {{date}}, so {{count}} of them remain.',
    countedFrom_one: 'Doses are counted from {{date}}, so {{count}} of them remains.',
    noDoses: 'No dose falls between the first and the last day.',
  },
} as const;

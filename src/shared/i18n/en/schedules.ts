export const schedules = {
  asNeeded: 'As needed',
  cycle_one: '{{count}} day on, {{offDays}} off, at {{times}}',
  cycle_other: '{{count}} days on, {{offDays}} off, at {{times}}',
  everyDays_one: 'Every day at {{times}}',
  everyDays_other: 'Every {{count}} days at {{times}}',
  everyHours_one: 'Every hour',
  everyHours_other: 'Every {{count}} hours',
  weekdays: '{{weekdays}} at {{times}}',
} as const;

export const time = {
  yesterday: 'yesterday',
  today: 'today',
  tomorrow: 'tomorrow',
  dateAtTime: '{{date}} at {{time}}',
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  underOneMinute: 'less than a minute',
} as const;

export const time = {
  yesterday: 'yesterday',
  today: 'today',
  tomorrow: 'tomorrow',
  dateAtTime: '{{date}} at {{time}}',
} as const;

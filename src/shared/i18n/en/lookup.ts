export const lookup = {
  offer: {
    title: 'Suggest names as you type?',
    text: 'What you type as the name is sent to DailyMed, a US government drug list. You can change this in Settings.',
    accept: 'Turn on',
    decline: 'No thanks',
  },
  placeholder: 'Names from DailyMed appear here as you type.',
  useSuggestion: 'Use {{name}}',
} as const;

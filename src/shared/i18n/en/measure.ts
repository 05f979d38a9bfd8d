export const measure = {
  contexts: { resting: 'Resting', exercise: 'After exercise', other: 'Other' },
  title: 'Measure your pulse',
  context: 'Kind of reading',
  setup: {
    title: 'Place your finger',
    steps: {
      position: 'Sit down and rest your hand on a table.',
      cover: 'Lay a fingertip lightly over the back camera and its flash.',
      hold: 'Keep still for {{seconds}} seconds. Stop if the flash feels hot.',
    },
    privacy: 'No picture or video is saved.',
    start: 'Start',
  },
  live: {
    waitingForFinger: 'Cover the lens and flash',
    waitingWithoutTorch: 'Cover the lens',
    settling: 'Finding your pulse',
    measuring: 'Keep still',
    complete: 'Done',
    lensHint: 'This circle turns red when you cover the correct lens.',
    seconds_one: 'second',
    seconds_other: 'seconds',
    paused: 'Paused',
    countdown: 'Time left',
    remaining_one: '{{count}} second left',
    remaining_other: '{{count}} seconds left',
    waveform: 'Your pulse wave',
  },
  quality: {
    unknown: 'Signal: waiting',
    poor: 'Signal: weak. Press more lightly.',
    fair: 'Signal: fair',
    good: 'Signal: good',
  },
  noTorch: {
    title: 'The flash is not available',
    text: 'You can still try in daylight. Point the covered lens at a bright window.',
  },
  failures: {
    permissionDenied: {
      title: 'Allow the camera',
      text: 'Dosebeat uses the camera to see the pulse in your fingertip. No picture or video is saved. Turn on Camera for Dosebeat in your phone’s settings.',
      action: 'Open settings',
    },
    cameraError: {
      title: 'The camera is not working',
      text: 'Close other apps that use the camera, then try again.',
      action: 'Try again',
    },
    poorQuality: {
      title: 'No clear pulse was found',
      text: 'Warm your hands, rest your fingertip on the lens without pressing, and keep still.',
      action: 'Try again',
    },
  },
  result: {
    title: 'Your pulse',
    unit: 'BPM',
    bpmLabel: '{{bpm}} beats per minute',
    summary: '{{contextLabel}} · {{dateTime}}',
    disclaimer:
      'For reference only. Dosebeat is not a medical device and does not diagnose or treat. Ask a health professional before you change your medication or exercise.',
    addNote: 'Add a note',
    discard: 'Discard',
    saved: 'Reading saved to your Journal',
    leaveTitle: 'Discard this reading?',
    leaveText: 'It has not been saved to your Journal.',
  },
  variability: {
    title: 'Heart rate variability',
    value: '{{rmssd}} ms',
    stress: { low: 'Low stress', moderate: 'Moderate stress', high: 'High stress' },
    explanation:
      'How much the time between beats varies (RMSSD). A higher number often goes with being rested, a lower one with stress or fatigue.',
    unavailable:
      'There were too few clear beats to work this out. Next time, keep your finger very still.',
  },
  zone: {
    title: 'Intensity zone',
    number: 'Zone {{zone}}',
    names: {
      zone1: 'Very light',
      zone2: 'Light',
      zone3: 'Moderate',
      zone4: 'Hard',
      zone5: 'Maximum',
    },
    below: 'Below Zone 1',
    explanation: 'Based on an estimated maximum of {{maxBpm}} BPM.',
    agePrompt: 'Add your birth year to see the zone of this reading.',
    addAge: 'Add your age',
  },
} as const;

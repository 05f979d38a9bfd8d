/** Returns the offset of the device's time zone at `instant`, in minutes east of UTC. */
export const getUtcOffsetMinutes = (instant: number): number =>
  // Subtraction, because negation would return -0 for UTC.
  0 - Math.round(new Date(instant).getTimezoneOffset());

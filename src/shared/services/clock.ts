export type Clock = {
  /** Returns the current instant in epoch milliseconds. */
  getNow: () => number;
  /** Returns the IANA name of the time zone that `Date` uses in this runtime. */
  getTimeZone: () => string;
  /** Makes `Date` and `getTimeZone` follow a change of the device's time zone. */
  refreshTimeZone: () => void;
  /** Calls `callback` once when the clock reaches the instant `at`. Returns the cancel function. */
  setTimer: (at: number, callback: () => void) => () => void;
};

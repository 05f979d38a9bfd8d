export type Logger = {
  /** Records a failure with its `cause`. `message` names the operation and holds no user data. */
  logError: (message: string, cause: unknown) => void;
};

/** Writes to the device's own log (logcat, or the unified log on iOS). Nothing leaves the device. */
export const consoleLogger: Logger = {
  logError: (message, cause) => console.error(message, cause),
};

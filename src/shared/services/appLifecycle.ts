export type AppLifecycle = {
  isForeground: () => boolean;
  /** Calls `listener` on each move to or from the foreground. Returns the unsubscribe function. */
  onChange: (listener: (isForeground: boolean) => void) => () => void;
};

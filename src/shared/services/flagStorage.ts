export type FlagName = 'isOnboardingComplete' | 'theme';

/** Small flags that are readable without the database. */
export type FlagStorage = {
  getFlag: (name: FlagName) => Promise<string | null>;
  setFlag: (name: FlagName, value: string) => Promise<void>;
  clearFlags: () => Promise<void>;
};

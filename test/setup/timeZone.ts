export const DEFAULT_TIME_ZONE = 'America/New_York';

/** Sets the time zone of `Date` and `Intl` in this process to the IANA zone `name`. */
export const setTimeZone = (name: string): void => {
  process.env.TZ = name;
};

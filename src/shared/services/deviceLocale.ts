export type DeviceLocale = {
  uses24HourClock: () => boolean;
};

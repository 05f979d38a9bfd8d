import { minutesInHour } from 'date-fns/constants';

/** Formats -210 as "UTC-03:30". */
export const formatUtcOffset = (offsetMinutes: number): string => {
  const minutes = Math.abs(offsetMinutes);
  const digits = [Math.floor(minutes / minutesInHour), minutes % minutesInHour]
    .map(value => String(value).padStart(2, '0'))
    .join(':');
  return `UTC${offsetMinutes < 0 ? '-' : '+'}${digits}`;
};

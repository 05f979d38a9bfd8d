import { hoursToMilliseconds } from 'date-fns';

export const MISSED_TIMEOUT_MS = hoursToMilliseconds(2);

import { range } from 'es-toolkit';
import { getTimeZone } from 'react-native-localize';

import { createNativeClock } from './createNativeClock';

jest.mock('react-native-localize', () => ({ getTimeZone: jest.fn() }));

const HOUR_MS = 3_600_000;

const createClockAfterTravel = timeZone => {
  getTimeZone.mockReturnValue('Europe/Berlin');
  const clock = createNativeClock();
  getTimeZone.mockReturnValue(timeZone);
  return clock;
};

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

describe('createNativeClock', () => {
  it('follows the time zone of the device after a refresh', () => {
    const clock = createClockAfterTravel('Asia/Tokyo');

    clock.refreshTimeZone();

    expect(clock.getTimeZone()).toBe('Asia/Tokyo');
  });

  it.each([
    ['Asia/Tokyo', [...range(64).map(index => index * 60 * 24 * HOUR_MS), HOUR_MS]],
    ['Europe/Berlin', []],
  ])(
    'flushes the offset cache only in another zone than Berlin: %s',
    (timeZone, expectedInstants) => {
      const clock = createClockAfterTravel(timeZone);
      jest.setSystemTime(HOUR_MS);
      const getOffset = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockClear();

      clock.refreshTimeZone();

      expect(getOffset.mock.contexts.map(Number)).toEqual(expectedInstants);
    },
  );

  it('calls a timer once, at its instant', () => {
    const clock = createNativeClock();
    const callInstants = [];
    clock.setTimer(HOUR_MS + 1, () => callInstants.push(clock.getNow()));

    jest.advanceTimersByTime(2 * HOUR_MS);

    expect(callInstants).toEqual([HOUR_MS + 1]);
  });

  it('calls a timer within a minute after the clock is set past it', () => {
    const callback = jest.fn();
    createNativeClock().setTimer(HOUR_MS, callback);

    jest.setSystemTime(2 * HOUR_MS);
    jest.advanceTimersByTime(60_000);

    expect(callback).toHaveBeenCalledTimes(1);
  });

  it('does not call a cancelled timer', () => {
    const callback = jest.fn();
    const cancelTimer = createNativeClock().setTimer(HOUR_MS, callback);
    jest.advanceTimersByTime(HOUR_MS / 2);

    cancelTimer();
    jest.advanceTimersByTime(HOUR_MS);

    expect(callback).not.toHaveBeenCalled();
  });
});

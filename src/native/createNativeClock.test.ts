import { getTimeZone } from 'react-native-localize';

import { createNativeClock } from './createNativeClock';

jest.mock('react-native-localize', () => ({ getTimeZone: jest.fn() }));

const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

describe('createNativeClock', () => {
  it('keeps the time zone that the device had at start-up', () => {
    getTimeZone.mockReturnValue('Europe/Berlin');
    const clock = createNativeClock();

    getTimeZone.mockReturnValue('Asia/Tokyo');

    expect(clock.getTimeZone()).toBe('Europe/Berlin');
  });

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

import { AppState } from 'react-native';
import { getTimeZone } from 'react-native-localize';
import RNRestart from 'react-native-restart';

import { createNativeAppLifecycle } from './createNativeAppLifecycle';

jest.mock('react-native-localize', () => ({ getTimeZone: jest.fn() }));
jest.mock('react-native-restart', () => ({ restart: jest.fn() }));

const setUpLifecycle = (initialState = 'active') => {
  jest.clearAllMocks();
  AppState.currentState = initialState;
  getTimeZone.mockReturnValue('Europe/Berlin');
  const lifecycle = createNativeAppLifecycle({ getTimeZone: () => 'Europe/Berlin' });
  const listener = jest.fn();
  const unsubscribe = lifecycle.onChange(listener);
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  const emitStates = (...states) => states.forEach(state => handleChange(state));
  return { lifecycle, listener, unsubscribe, emitStates };
};

describe('createNativeAppLifecycle', () => {
  it('starts in the background in a headless task', () => {
    expect(setUpLifecycle('background').lifecycle.isForeground()).toBe(false);
  });

  it('reports each move to and from the foreground once', () => {
    const { listener, emitStates } = setUpLifecycle();

    emitStates('inactive', 'background', 'inactive', 'active');

    expect(listener.mock.calls).toEqual([[false], [true]]);
    expect(RNRestart.restart).not.toHaveBeenCalled();
  });

  it('restarts the runtime instead of reporting a resume in another time zone', () => {
    const { listener, emitStates } = setUpLifecycle('background');
    getTimeZone.mockReturnValue('Asia/Tokyo');

    emitStates('inactive', 'active');

    expect(RNRestart.restart).toHaveBeenCalledTimes(1);
    expect(listener).not.toHaveBeenCalled();
  });

  it('does not call a listener that has unsubscribed', () => {
    const { listener, unsubscribe, emitStates } = setUpLifecycle();

    unsubscribe();
    emitStates('background');

    expect(listener).not.toHaveBeenCalled();
  });
});

import { AppState } from 'react-native';

import { createNativeAppLifecycle } from './createNativeAppLifecycle';

const setUpLifecycle = (initialState = 'active') => {
  jest.clearAllMocks();
  AppState.currentState = initialState;
  const lifecycle = createNativeAppLifecycle();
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
  });

  it('does not call a listener that has unsubscribed', () => {
    const { listener, unsubscribe, emitStates } = setUpLifecycle();

    unsubscribe();
    emitStates('background');

    expect(listener).not.toHaveBeenCalled();
  });
});

export const createEmitter = <Value = void>() => {
  const listeners = new Set<(value: Value) => void>();
  return {
    /** Returns the unsubscribe function. */
    subscribe: (listener: (value: Value) => void) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (value: Value) => [...listeners].forEach(listener => listener(value)),
  };
};

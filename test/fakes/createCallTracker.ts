type FailureOptions<Method> = {
  /** Only calls of this method count. Defaults to every method. */
  method?: Method;
  /** The number of calls that succeed first. Defaults to 0. */
  skipCount?: number;
  /** The number of calls that fail. Defaults to 1; 0 clears a pending failure. */
  count?: number;
};

/** Counts the calls of a fake's methods and makes chosen calls fail. `admitCall` can delay a call. */
export const createCallTracker = <Method extends string>(
  admitCall?: () => Promise<void> | undefined,
) => {
  const callCounts = new Map<Method, number>();
  let failingMethod: Method | undefined;
  let remainingSkipCount = 0;
  let remainingFailureCount = 0;

  const recordCall = (method: Method) => {
    callCounts.set(method, (callCounts.get(method) ?? 0) + 1);
    if (failingMethod !== undefined && failingMethod !== method) {
      return;
    }
    if (remainingSkipCount > 0) {
      remainingSkipCount -= 1;
    } else if (remainingFailureCount > 0) {
      remainingFailureCount -= 1;
      throw new Error(`Injected failure in ${method}`);
    }
  };

  return {
    /** Wraps `implementation` as an asynchronous method. A failing call has no effect. */
    trackMethod:
      <Parameters extends unknown[], Result>(
        method: Method,
        implementation: (...parameters: Parameters) => Result,
      ) =>
      async (...parameters: Parameters): Promise<Result> => {
        const admission = admitCall?.();
        if (admission) {
          await admission;
        }
        recordCall(method);
        return implementation(...parameters);
      },
    getCallCount: (method: Method) => callCounts.get(method) ?? 0,
    resetCallCounts: () => callCounts.clear(),
    failCalls: ({ method, skipCount = 0, count = 1 }: FailureOptions<Method> = {}) => {
      failingMethod = method;
      remainingSkipCount = skipCount;
      remainingFailureCount = count;
    },
  };
};

import { noop } from 'es-toolkit';

/** Runs the app's event handlers as the system's tasks, which Android can freeze. */
export const createTaskRunner = () => {
  const runningTasks = new Map<Promise<void>, () => void>();
  let frozenCallResolvers: (() => void)[] = [];
  let remainingCallCount = Infinity;

  /** Lets the calls of a frozen task continue, and cancels a freeze that has not started. */
  const resumeTask = () => {
    remainingCallCount = Infinity;
    frozenCallResolvers.splice(0).forEach(resolve => resolve());
  };

  const isFrozen = () => frozenCallResolvers.length > 0;

  return {
    resumeTask,
    isFrozen,

    /** Runs `task` asynchronously. Resolves when it has finished or is frozen. */
    startTask: (task: () => Promise<void> | undefined): Promise<void> => {
      let stopWaiting: () => void = noop;
      const run: Promise<void> = new Promise<void>((resolve, reject) => {
        stopWaiting = resolve;
        Promise.resolve().then(task).then(resolve, reject);
      }).finally(() => runningTasks.delete(run));
      runningTasks.set(run, stopWaiting);
      return run;
    },

    /** Counts a native call. Returns a promise when the call has to wait for `resumeTask`. */
    admitCall: (): Promise<void> | undefined => {
      if (remainingCallCount-- > 0) {
        return undefined;
      }
      runningTasks.forEach(stopWaiting => stopWaiting());
      return new Promise(resolve => frozenCallResolvers.push(resolve));
    },

    /** Freezes the process after `callCount` further notifier calls. */
    freezeTask: (callCount: number) => {
      remainingCallCount = callCount;
    },

    /** Ends a frozen task for good, as when the system kills its process. */
    killTask: () => {
      frozenCallResolvers = [];
      resumeTask();
    },

    /** Resolves when no handler is running, including the handlers that other handlers cause. */
    waitForHandlers: async () => {
      while (runningTasks.size > 0) {
        await Promise.all(runningTasks.keys());
      }
    },
  };
};

import { delay } from 'es-toolkit';

/** Receives a whole percentage from 0 to 100. */
export type ProgressListener = (percent: number) => void;

/**
 * Returns a function that adds `count` to the completed part of `totalCount`. Each time that the
 * percentage changes, it calls `onProgress` and yields to the event loop, so the screen can render.
 */
export const createProgressReporter = (totalCount: number, onProgress?: ProgressListener) => {
  let completedCount = 0;
  let reportedPercent = 0;
  return async (count: number): Promise<void> => {
    completedCount += count;
    const percent = Math.floor((100 * completedCount) / totalCount);
    if (onProgress && percent > reportedPercent) {
      reportedPercent = percent;
      onProgress(percent);
      await delay(0);
    }
  };
};

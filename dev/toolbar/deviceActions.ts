import type { PreviewServices } from '../services/previewServices';

/** Applies `changeSetting` while the app is in the background, as the system's settings app does. */
export const changeSystemSetting = (
  { appLifecycle }: PreviewServices,
  changeSetting: () => void,
): void => {
  const wasForeground = appLifecycle.isForeground();
  appLifecycle.setForeground(false);
  changeSetting();
  appLifecycle.setForeground(wasForeground);
};

/** Moves the clock forward to `target` and lets the app handle each delivery at its own instant. */
export const advanceClockTo = async (
  { clock, notifier }: PreviewServices,
  target: number,
): Promise<void> => {
  while (clock.getNow() < target) {
    const nextDeliveryAt = notifier.getSnapshot().scheduled[0]?.at ?? target;
    clock.setNow(Math.max(clock.getNow(), Math.min(nextDeliveryAt, target)));
    await notifier.waitForHandlers();
  }
};

import { startAppRuntime } from '../../src/app/appRuntime';
import { startTestApp } from '../support/startTestApp';

const startWithRevokedPermission = async () => {
  const app = await startTestApp({ now: '07:00' });
  await app.addMedication();
  app.notifier.setStatus({ isPermissionGranted: false });
  return app;
};

it('reminds again when the permission returns while the app is closed', async () => {
  const app = await startWithRevokedPermission();
  await app.runtime.syncAppState();
  app.notifier.setStatus({ isPermissionGranted: true });

  await app.advanceClockWhileClosed('08:10');

  expect(app.listDeliveryTimes()).toEqual(['2027-03-01 08:00']);
});

it('cancels the reminder of a dose that is taken without the permission', async () => {
  const app = await startWithRevokedPermission();
  await app.takeDose('08:00');
  app.notifier.setStatus({ isPermissionGranted: true });

  await app.advanceClockWhileClosed('09:00');

  expect(app.listDeliveryTimes()).toEqual([]);
});

it('restores lost alarms when the permission returns after the launch', async () => {
  const app = await startWithRevokedPermission();
  app.notifier.loseAlarms();
  const runtime = startAppRuntime(app.services);
  await runtime.syncAppState();
  app.notifier.setStatus({ isPermissionGranted: true });
  await runtime.syncAppState();

  await app.advanceClockWhileClosed('08:10');

  expect(app.listDeliveryTimes()).toEqual(['2027-03-01 08:00']);
});

import { startTestApp } from '../support/startTestApp';

it('does not sound a tapped reminder again when its dose was not stored yet', async () => {
  const app = await startTestApp({ platform: 'ios' });
  await app.addMedication();
  await app.advanceClockWhileClosed('2027-03-12 08:05');

  await app.tapNotification('press');

  expect(app.listDeliveryTimes().at(-1)).toBe('2027-03-12 08:00');
});

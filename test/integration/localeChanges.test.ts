import { startAppRuntime } from '../../src/app/appRuntime';
import { updateProfile } from '../../src/features/profile/profile';
import { i18n } from '../../src/shared/i18n/i18n';
import { buildLocaleSettings } from '../fakes/fakeDeviceLocale';
import { startTestApp } from '../support/startTestApp';

const failStatement = () => {
  throw new Error('disk I/O error');
};

const startGermanDevice = async () => {
  const app = await startTestApp();
  app.deviceLocale.updateSettings(buildLocaleSettings('de-DE'));
  return app;
};

it('follows the language of the device', async () => {
  const app = await startGermanDevice();

  await app.runtime.syncAppState();

  expect(i18n.t('save')).toBe('Speichern');
});

it('prefers the language of the profile', async () => {
  const app = await startGermanDevice();

  await app.runCommand(updateProfile, { language: 'pt-BR' });

  expect(i18n.t('save')).toBe('Salvar');
});

it('uses the language of the device when the database cannot be opened', async () => {
  const app = await startGermanDevice();
  app.setStatementHook(failStatement);

  await startAppRuntime(app.services).syncAppState();

  expect(i18n.t('save')).toBe('Speichern');
});

it('keeps the language of the profile when a later sync fails', async () => {
  const app = await startGermanDevice();
  await app.runCommand(updateProfile, { language: 'ru' });
  app.setStatementHook(failStatement);

  await app.runtime.syncAppState();

  expect(i18n.t('save')).toBe('Сохранить');
});

it('reschedules the reminders in the new locale', async () => {
  const app = await startTestApp();
  await app.addMedication();
  app.deviceLocale.updateSettings(buildLocaleSettings('de-DE'));

  await app.runtime.syncAppState();

  const [reminder] = await app.notifier.listScheduled();
  expect(reminder.payload.title).toContain('08:00');
});

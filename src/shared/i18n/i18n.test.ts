import { applyTestLocale } from '../../../test/support/applyTestLocale';
import { i18n } from './i18n';

it('formats an interpolated number with the separators of the device', async () => {
  await applyTestLocale('de-DE', 'en');

  expect(i18n.t('removeItem', { label: 12_500.5 })).toBe('Remove 12.500,5');
});

it.each(['1.5', '<b>&', '{{label}}', '$t(save)', '$&'])('interpolates %s unchanged', label => {
  expect(i18n.t('removeItem', { label })).toBe(`Remove ${label}`);
});

import { buildLocaleSettings } from '../../../test/fakes/fakeDeviceLocale';
import { resolveLocale } from './resolveLocale';

it.each([
  [['de-AT'], 'de'],
  [['pt-PT'], 'pt-BR'],
  [['uk-UA', 'ru-UA', 'en-US'], 'ru'],
  [['ja-JP'], 'en'],
])('resolves the device languages %j to %s', (languageTags, expected) => {
  expect(resolveLocale(buildLocaleSettings(...languageTags), null).language).toBe(expected);
});

it('keeps the regional settings of the device when the language is overridden', () => {
  expect(resolveLocale(buildLocaleSettings('de-DE'), 'en')).toEqual({
    language: 'en',
    region: 'DE',
    decimalSeparator: ',',
    groupingSeparator: '.',
    uses24HourClock: true,
  });
});

it('does not combine Arabic separators with Latin digits', () => {
  expect(resolveLocale(buildLocaleSettings('ar-EG'), null)).toMatchObject({
    decimalSeparator: '.',
    groupingSeparator: ',',
  });
});

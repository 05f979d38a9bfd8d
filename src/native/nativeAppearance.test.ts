import { Appearance } from 'react-native';

import { nativeAppearance } from './nativeAppearance';

it.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'auto'],
] as const)('maps the preference %s to the color scheme %s', (preference, expectedScheme) => {
  const setColorSchemeSpy = jest.spyOn(Appearance, 'setColorScheme');

  nativeAppearance.setTheme(preference);

  expect(setColorSchemeSpy).toHaveBeenLastCalledWith(expectedScheme);
});

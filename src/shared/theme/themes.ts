import { mapValues } from 'es-toolkit';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { darkPalette, lightPalette, type Palette } from './palette';
import { fontFamilies } from './typography';

export type AppTheme = MD3Theme & { colors: Palette };

const paperFonts = mapValues(MD3LightTheme.fonts, font => ({
  ...font,
  fontFamily: font.fontWeight === '500' ? fontFamilies.medium : fontFamilies.regular,
  fontWeight: 'normal',
})) as MD3Theme['fonts'];

const createTheme = (baseTheme: MD3Theme, palette: Palette): AppTheme => ({
  ...baseTheme,
  fonts: paperFonts,
  colors: {
    ...baseTheme.colors,
    ...palette,
    background: palette.surface,
    onBackground: palette.onSurface,
    surfaceVariant: palette.surfaceContainerHighest,
    backdrop: palette.scrim,
  },
});

export const lightTheme = createTheme(MD3LightTheme, lightPalette);

export const darkTheme = createTheme(MD3DarkTheme, darkPalette);

import type { Theme } from '@react-navigation/native';

import { darkTheme, lightTheme, type AppTheme } from './themes';
import { fontFamilies } from './typography';

const createNavigationTheme = ({ dark, colors }: AppTheme): Theme => ({
  dark,
  colors: {
    primary: colors.primary,
    background: colors.surface,
    card: colors.surfaceContainerLow,
    text: colors.onSurface,
    border: colors.outlineVariant,
    notification: colors.error,
  },
  fonts: {
    regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
    medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
    bold: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
    heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
  },
});

const lightNavigationTheme = createNavigationTheme(lightTheme);
const darkNavigationTheme = createNavigationTheme(darkTheme);

export const getNavigationTheme = (isDark: boolean): Theme =>
  isDark ? darkNavigationTheme : lightNavigationTheme;

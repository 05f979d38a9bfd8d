export const fontFamilies = {
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  semiBold: 'Roboto-SemiBold',
  bold: 'Roboto-Bold',
} as const;

// Each weight is its own family. Any other fontWeight makes Android fall back to the system font.
const createTextStyle = (fontFamily: string, fontSize: number, lineHeight: number) =>
  ({ fontFamily, fontSize, lineHeight, fontWeight: 'normal' }) as const;

export const typography = {
  measurement: createTextStyle(fontFamilies.bold, 56, 64),
  display: createTextStyle(fontFamilies.semiBold, 28, 34),
  headline: createTextStyle(fontFamilies.bold, 24, 30),
  title: createTextStyle(fontFamilies.semiBold, 18, 24),
  name: createTextStyle(fontFamilies.medium, 16, 22),
  body: createTextStyle(fontFamilies.regular, 16, 22),
  label: createTextStyle(fontFamilies.medium, 14, 20),
  caption: createTextStyle(fontFamilies.regular, 14, 20),
};

export type TextVariant = keyof typeof typography;

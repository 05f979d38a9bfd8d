import { memoize } from 'es-toolkit';
import { Dimensions, StyleSheet, type StyleProp, type TextStyle } from 'react-native';

type WebStyleSheet = { resolve: (style: StyleProp<TextStyle>, options: unknown) => unknown };

/** Scales text by `fontScale` as a phone does. react-native-web fixes the scale at 1. */
export const applyFontScale = (fontScale: number): void => {
  const getDimensions = Dimensions.get;
  // useWindowDimensions compares results by identity.
  const addFontScale = memoize((size: object) => ({ ...size, fontScale }));
  Object.assign(Dimensions, {
    get: (name: 'window' | 'screen') => addFontScale(getDimensions(name)),
  });

  const styleSheet = StyleSheet as unknown as WebStyleSheet;
  const resolveStyle = styleSheet.resolve;
  styleSheet.resolve = (style, options) => {
    const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
    return resolveStyle(
      [
        style,
        fontSize ? { fontSize: fontSize * fontScale } : null,
        lineHeight ? { lineHeight: lineHeight * fontScale } : null,
      ],
      options,
    );
  };
};

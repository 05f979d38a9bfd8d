import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../theme/useAppTheme';
import { GradientBackground } from './GradientBackground';

/** Fills a primary control. It is solid in the dark theme, whose gradient is too dim on a card. */
export const PrimaryFill = () => {
  const { colors, dark: isDark } = useAppTheme();
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.primary }]}>
      {!isDark && <GradientBackground />}
    </View>
  );
};

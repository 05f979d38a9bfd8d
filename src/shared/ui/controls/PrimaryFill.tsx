import { StyleSheet } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { useAppTheme } from '../../theme/useAppTheme';

const LEFT = { x: 0, y: 0 };
const RIGHT = { x: 1, y: 0 };

/** Fills a primary control. It is solid in the dark theme, whose gradient is too dim on a card. */
export const PrimaryFill = () => {
  const { LinearGradient } = useServices().components;
  const { colors, dark: isDark } = useAppTheme();
  const [violet, blue] = colors.gradient;
  return (
    <LinearGradient
      colors={isDark ? [colors.primary, colors.primary] : [violet, blue]}
      start={LEFT}
      end={RIGHT}
      style={StyleSheet.absoluteFill}
    />
  );
};

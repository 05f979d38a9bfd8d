import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { selectionTiming } from '../../shared/theme/motion';
import { radii, spacing } from '../../shared/theme/tokens';
import { useAppTheme } from '../../shared/theme/useAppTheme';
import { AppPressable } from '../../shared/ui/primitives/AppPressable';
import { AppText } from '../../shared/ui/primitives/AppText';
import { Icon } from '../../shared/ui/primitives/Icon';
import type { IconComponent } from '../../shared/ui/primitives/types';

const PRESSED_SCALE = 0.92;

type TabButtonProps = {
  label: string;
  icon: IconComponent;
  isSelected: boolean;
  onPress: () => void;
};

export const TabButton = ({ label, icon, isSelected, onPress }: TabButtonProps) => {
  const { colors } = useAppTheme();
  const scale = useSharedValue(1);
  const pressStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const indicatorStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSelected ? 1 : 0, selectionTiming),
  }));
  const color = isSelected ? 'primary' : 'onSurfaceVariant';

  return (
    <AppPressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE))}
      onPressOut={() => scale.set(withSpring(1))}
      style={styles.tab}
    >
      <Animated.View style={[styles.content, pressStyle]}>
        <View style={styles.iconFrame}>
          <Animated.View
            style={[
              StyleSheet.absoluteFill,
              styles.indicator,
              { backgroundColor: colors.primaryContainer },
              indicatorStyle,
            ]}
          />
          <Icon icon={icon} color={color} />
        </View>
        <AppText variant="label" color={color} numberOfLines={1} adjustsFontSizeToFit>
          {label}
        </AppText>
      </Animated.View>
    </AppPressable>
  );
};

const styles = StyleSheet.create({
  tab: { flex: 1, paddingVertical: spacing.sm },
  content: { alignItems: 'center' },
  iconFrame: { alignItems: 'center', justifyContent: 'center', width: 60, height: 32 },
  indicator: { borderRadius: radii.full },
});

import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { selectionTiming } from '../../theme/motion';
import { radii, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppPressable } from '../primitives/AppPressable';
import { AppText } from '../primitives/AppText';
import type { Option, OptionValue } from '../primitives/types';

const TRACK_HEIGHT = 50;

type SegmentedControlProps<Value extends OptionValue> = {
  accessibilityLabel: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export const SegmentedControl = <Value extends OptionValue>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) => {
  const { colors } = useAppTheme();
  const widthPercent = 100 / options.length;
  const leftPercent = widthPercent * options.findIndex(option => option.value === value);
  const thumbPosition = useAnimatedStyle(() => ({
    left: withTiming(`${leftPercent}%` as const, selectionTiming),
  }));

  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, { backgroundColor: colors.surfaceContainerHighest }]}
    >
      <Animated.View style={[styles.thumbFrame, { width: `${widthPercent}%` }, thumbPosition]}>
        <View style={[styles.thumb, { backgroundColor: colors.surfaceContainerLow }]} />
      </Animated.View>
      {options.map(option => (
        <AppPressable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <AppText
            variant="name"
            color={option.value === value ? 'primary' : 'onSurfaceVariant'}
            isCentered
          >
            {option.label}
          </AppText>
        </AppPressable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.card },
  thumbFrame: { position: 'absolute', top: 0, bottom: 0, padding: spacing.xs },
  thumb: { flex: 1, borderRadius: radii.surface },
  segment: { flex: 1, justifyContent: 'center', minHeight: TRACK_HEIGHT, padding: spacing.sm },
});

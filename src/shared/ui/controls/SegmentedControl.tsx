import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppPressable } from '../primitives/AppPressable';
import { AppText } from '../primitives/AppText';
import type { ChoiceProps, OptionValue } from '../primitives/types';

/**
 * Wraps segments that do not fit. Paper's SegmentedButtons truncates their labels instead, and gives
 * a segment the role `button` with a checked state, which that role cannot have.
 */
export const SegmentedControl = <Value extends OptionValue>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) => {
  const { colors } = useAppTheme();
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, { backgroundColor: colors.surfaceContainerHighest }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {isSelected && (
              <View style={[styles.thumb, { backgroundColor: colors.selectedSegment }]} />
            )}
            <AppText variant="name" color={isSelected ? 'primary' : 'onSurfaceVariant'} isCentered>
              {option.label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.card },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  thumb: { ...StyleSheet.absoluteFill, margin: spacing.xs, borderRadius: radii.surface },
});

import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { selectionTiming } from '../../theme/motion';
import { radii } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { Icon } from '../primitives/Icon';
import type { IconComponent } from '../primitives/types';
import { SettingRowLayout } from './SettingRowLayout';

const TRACK_WIDTH = 52;
const TRACK_HEIGHT = 32;
const THUMB_SIZE = 24;
const THUMB_OFF_SCALE = 2 / 3;
const CHECK_SIZE = 16;

/** The Material 3 switch as a drawing. The whole row is the control, so none is nested in it. */
const SwitchIndicator = ({ isOn }: { isOn: boolean }) => {
  const { colors } = useAppTheme();
  const thumbTransform = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? TRACK_WIDTH - TRACK_HEIGHT : 0, selectionTiming) },
      { scale: withTiming(isOn ? 1 : THUMB_OFF_SCALE, selectionTiming) },
    ],
  }));
  const trackColors = isOn
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceContainerHighest, borderColor: colors.outline };
  const thumbColor = { backgroundColor: isOn ? colors.onPrimary : colors.outline };

  return (
    <View style={[styles.track, trackColors]}>
      <Animated.View style={[styles.thumb, thumbColor, thumbTransform]}>
        {isOn && <Icon icon={Check} color="primary" size={CHECK_SIZE} />}
      </Animated.View>
    </View>
  );
};

type SwitchRowProps = {
  label: string;
  description?: string;
  icon?: IconComponent;
  value: boolean;
  onChange: (value: boolean) => void;
};

export const SwitchRow = ({ label, description, icon, value, onChange }: SwitchRowProps) => (
  <SettingRowLayout
    role="switch"
    aria-label={label}
    aria-checked={value}
    accessibilityHint={description}
    label={label}
    detail={description}
    icon={icon}
    trailing={<SwitchIndicator isOn={value} />}
    onPress={() => onChange(!value)}
  />
);

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    height: TRACK_HEIGHT,
    padding: 2,
    borderWidth: 2,
    borderRadius: radii.full,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});

import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { radii } from '../../shared/theme/tokens';
import { useAppTheme } from '../../shared/theme/useAppTheme';

const PHONE_PATH = 'M62 144V38a22 22 0 0 1 22-22h72a22 22 0 0 1 22 22v106';
const FINGER_PATH = 'M-25 160V0a25 25 0 0 1 50 0v160';
const KNUCKLE_PATH = 'M-11 62q11 5 22 0M-8 71q8 4 16 0';
const PULSE_PATH = 'M2 80h12l6-16l10 32l6-16h12M192 80h12l6-16l10 32l6-16h12';

/** The back of a phone, with a translucent fingertip over its lens and flash. */
export const PlacementIllustration = () => {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.surfaceContainerHigh }]}>
      <Svg width={240} height={140} viewBox="0 0 240 140">
        <G fill="none" strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
          <Path d={PULSE_PATH} stroke={colors.tertiary} />
          <Path d={PHONE_PATH} fill={colors.surfaceContainerLow} stroke={colors.primary} />
          <Rect x={72} y={26} width={62} height={74} rx={16} fill={colors.primaryContainer} />
          <G transform="translate(99 54) rotate(-24)">
            <Circle r={13} stroke={colors.onSurface} />
            <Circle r={7} fill={colors.onSurface} />
            <Circle cy={28} r={7} fill={colors.avatars.yellow.tint} stroke={colors.onSurface} />
            <Path
              d={FINGER_PATH}
              fill={colors.tertiaryContainer}
              fillOpacity={0.65}
              stroke={colors.tertiary}
            />
            <Path d={KNUCKLE_PATH} stroke={colors.tertiary} />
          </G>
        </G>
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { alignItems: 'center', borderRadius: radii.surface },
});

import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { AvatarColor } from '../../theme/palette';
import { opacities } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import type { IconComponent } from '../primitives/types';

const CIRCLE = 'M0 24a24 24 0 1 0 48 0a24 24 0 1 0-48 0z';
const SQUIRCLE = 'M24 1C42 1 47 6 47 24S42 47 24 47S1 42 1 24S6 1 24 1z';
const HEXAGON =
  'M19 1.4a10 10 0 0 1 10 0l12 7a10 10 0 0 1 5 8.6v14a10 10 0 0 1-5 8.6l-12 7a10 10 0 0 1-10 0l-12-7A10 10 0 0 1 2 31V17a10 10 0 0 1 5-8.6z';
const QUATREFOIL =
  'M24 3.5A15 15 0 0 1 44.5 24A15 15 0 0 1 24 44.5A15 15 0 0 1 3.5 24A15 15 0 0 1 24 3.5z';

/** Neighbouring hues have different silhouettes, so that they differ by more than colour. */
const SILHOUETTES: Record<AvatarColor, string> = {
  red: CIRCLE,
  orange: HEXAGON,
  yellow: QUATREFOIL,
  green: SQUIRCLE,
  teal: HEXAGON,
  blue: CIRCLE,
  indigo: SQUIRCLE,
  magenta: QUATREFOIL,
  brown: SQUIRCLE,
  white: CIRCLE,
  neutral: SQUIRCLE,
};

export type AvatarSize = 36 | 48;

const ICON_SIZES: Record<AvatarSize, number> = { 36: 20, 48: 26 };

type AvatarShapeProps = {
  color: AvatarColor;
  size?: AvatarSize;
  renderIcon: (iconProps: { color: string; size: number }) => ReactNode;
};

export const AvatarShape = ({ color, size = 48, renderIcon }: AvatarShapeProps) => {
  const { colors } = useAppTheme();
  const gradientId = useId();
  const { tint, foreground } = colors.avatars[color];

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="-0.5 -0.5 49 49">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={tint} stopOpacity={0.05} />
            <Stop offset="1" stopColor={tint} stopOpacity={opacities.avatarTint} />
          </LinearGradient>
        </Defs>
        <Path d={SILHOUETTES[color]} fill={colors.surfaceContainerLow} />
        <Path
          d={SILHOUETTES[color]}
          fill={`url(#${gradientId})`}
          stroke={foreground}
          strokeOpacity={color === 'white' ? opacities.avatarTint : 0}
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.icon]}>
        {renderIcon({ color: foreground, size: ICON_SIZES[size] })}
      </View>
    </View>
  );
};

type AvatarProps = Omit<AvatarShapeProps, 'renderIcon'> & { icon: IconComponent };

export const Avatar = ({ icon: Glyph, ...props }: AvatarProps) => (
  <AvatarShape {...props} renderIcon={iconProps => <Glyph {...iconProps} />} />
);

const styles = StyleSheet.create({
  icon: { alignItems: 'center', justifyContent: 'center' },
});

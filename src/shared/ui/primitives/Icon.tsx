import { View } from 'react-native';

import type { ColorName } from '../../theme/palette';
import { sizes } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import type { IconComponent } from './types';

const STROKE_WIDTH = 2;
const MAX_RENDERED_STROKE_WIDTH = 3;

type IconProps = {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
};

/** A decorative icon, hidden from screen readers. */
export const Icon = ({ icon: Glyph, color = 'onSurfaceVariant', size = sizes.icon }: IconProps) => {
  const { colors } = useAppTheme();
  // strokeWidth is in units of the icon's grid, so a large icon needs less of it.
  const strokeWidth = Math.min(STROKE_WIDTH, (MAX_RENDERED_STROKE_WIDTH * sizes.icon) / size);
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
};

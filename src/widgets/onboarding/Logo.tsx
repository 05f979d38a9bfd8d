import Svg, { G, Path } from 'react-native-svg';

import type { ColorName } from '../../shared/theme/palette';
import { useAppTheme } from '../../shared/theme/useAppTheme';

type LogoProps = {
  size: number;
  color?: ColorName;
};

/** The paths match assets/logo.svg. */
export const Logo = ({ size, color = 'onGradient' }: LogoProps) => {
  const { colors } = useAppTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <G
        fill="none"
        stroke={colors[color]}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M4 12l8-8a5.657 5.657 0 0 1 8 8l-8 8a5.657 5.657 0 0 1-8-8z" />
        <Path d="M4 12h4.2l2 3.8 3.6-7.6 2 3.8H20" />
      </G>
    </Svg>
  );
};

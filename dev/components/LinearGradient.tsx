import { View, type ViewStyle } from 'react-native';

import type { LinearGradientProps } from '../../src/shared/services/nativeComponents';

export const LinearGradient = ({ colors, start, end, style }: LinearGradientProps) => {
  // A CSS angle runs clockwise from the top.
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const gradientStyle = { backgroundImage: `linear-gradient(${angle}rad, ${colors.join(', ')})` };
  return <View style={[style, gradientStyle as ViewStyle]} />;
};

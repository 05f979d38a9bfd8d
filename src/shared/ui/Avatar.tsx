import type { AvatarColor } from '../theme/palette';
import { AvatarShape, type AvatarSize } from './AvatarShape';
import type { IconComponent } from './types';

type AvatarProps = {
  icon: IconComponent;
  color: AvatarColor;
  size?: AvatarSize;
};

export const Avatar = ({ icon: Glyph, color, size }: AvatarProps) => (
  <AvatarShape color={color} size={size} renderIcon={iconProps => <Glyph {...iconProps} />} />
);

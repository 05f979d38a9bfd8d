import type { AvatarColor } from '../../theme/palette';
import type { IconComponent } from '../primitives/types';
import { AvatarShape, type AvatarSize } from './AvatarShape';

type AvatarProps = {
  icon: IconComponent;
  color: AvatarColor;
  size?: AvatarSize;
};

export const Avatar = ({ icon: Glyph, color, size }: AvatarProps) => (
  <AvatarShape color={color} size={size} renderIcon={iconProps => <Glyph {...iconProps} />} />
);

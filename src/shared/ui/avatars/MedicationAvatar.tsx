import { sumBy } from 'es-toolkit';

import type { MedicationForm } from '../../database/enums';
import { AVATAR_COLORS, type AvatarColor } from '../../theme/palette';
import { AvatarShape, type AvatarSize } from './AvatarShape';
import { MedicationFormIcon } from './MedicationFormIcon';

// Red is reserved for overdose warnings, missed doses and errors.
const MEDICATION_COLORS = AVATAR_COLORS.filter(color => color !== 'red');

const selectColor = (colorSeed: string): AvatarColor => {
  const checksum = sumBy([...colorSeed], character => character.charCodeAt(0));
  return MEDICATION_COLORS[checksum % MEDICATION_COLORS.length] ?? 'blue';
};

type MedicationAvatarProps = {
  form: MedicationForm;
  /** The medication's id, so that its colour is the same on every screen. */
  colorSeed: string;
  size?: AvatarSize;
};

export const MedicationAvatar = ({ form, colorSeed, size }: MedicationAvatarProps) => (
  <AvatarShape
    color={selectColor(colorSeed)}
    size={size}
    renderIcon={iconProps => <MedicationFormIcon form={form} {...iconProps} />}
  />
);

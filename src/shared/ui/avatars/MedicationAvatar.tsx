import { memo } from 'react';

import type { MedicationColor, MedicationForm } from '../../database/enums';
import { AvatarShape, type AvatarSize } from './Avatar';
import { MedicationFormIcon } from './MedicationFormIcon';

type MedicationAvatarProps = {
  form: MedicationForm;
  /** Null until the user chooses one, because an automatic colour can be mistaken for the pill's. */
  color: MedicationColor | null;
  size?: AvatarSize;
};

export const MedicationAvatar = memo(({ form, color, size }: MedicationAvatarProps) => (
  <AvatarShape
    color={color ?? 'neutral'}
    size={size}
    renderIcon={iconProps => <MedicationFormIcon form={form} {...iconProps} />}
  />
));

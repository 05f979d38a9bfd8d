import Svg, { G, Path } from 'react-native-svg';

import type { MedicationForm } from '../../database/enums';
import { sizes } from '../../theme/tokens';
import { MEDICATION_FORM_GLYPHS } from './medicationFormGlyphs';

type MedicationFormIconProps = {
  form: MedicationForm;
  /** A colour value from the theme, as for a Lucide icon. */
  color: string;
  size?: number;
};

export const MedicationFormIcon = ({ form, color, size = sizes.icon }: MedicationFormIconProps) => {
  const { paths, rotationDegrees = 0 } = MEDICATION_FORM_GLYPHS[form];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <G
        transform={`rotate(${rotationDegrees} 12 12)`}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={paths.join('')} />
      </G>
    </Svg>
  );
};

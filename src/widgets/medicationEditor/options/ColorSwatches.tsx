import Slash from 'lucide-react-native/icons/slash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MEDICATION_COLORS, type MedicationColor } from '../../../shared/database/enums';
import { radii, sizes } from '../../../shared/theme/tokens';
import { useAppTheme } from '../../../shared/theme/useAppTheme';
import { WrappingRow } from '../../../shared/ui/layout/WrappingRow';
import { AppPressable } from '../../../shared/ui/primitives/AppPressable';
import { Icon } from '../../../shared/ui/primitives/Icon';

const RING_WIDTH = 3;

type ColorSwatchesProps = {
  value: MedicationColor | null;
  onChange: (color: MedicationColor | null) => void;
};

export const ColorSwatches = ({ value, onChange }: ColorSwatchesProps) => {
  const { t } = useTranslation('editor');
  const { colors } = useAppTheme();
  return (
    <WrappingRow role="radiogroup" aria-label={t('color.title')}>
      {[null, ...MEDICATION_COLORS].map(color => (
        <AppPressable
          key={color}
          role="radio"
          aria-label={t(color ? `color.names.${color}` : 'color.none')}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={[
            styles.ring,
            { borderColor: color === value ? colors.primary : colors.surfaceContainerLow },
          ]}
        >
          <View
            style={[
              styles.swatch,
              { borderColor: colors.outline },
              color && { backgroundColor: colors.avatars[color].tint },
            ]}
          >
            {color === null && <Icon icon={Slash} size={sizes.smallIcon} />}
          </View>
        </AppPressable>
      ))}
    </WrappingRow>
  );
};

const styles = StyleSheet.create({
  ring: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderRadius: radii.full,
  },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.full,
  },
});

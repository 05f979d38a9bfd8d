import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MEDICATION_FORMS, type MedicationForm } from '../../../shared/database/enums';
import { radii, spacing } from '../../../shared/theme/tokens';
import { useAppTheme } from '../../../shared/theme/useAppTheme';
import { MedicationFormIcon } from '../../../shared/ui/avatars/MedicationFormIcon';
import { AppPressable } from '../../../shared/ui/primitives/AppPressable';
import { AppText } from '../../../shared/ui/primitives/AppText';

/** Fits the longest label, the German "Augentropfen", on one line at the default text size. */
const MIN_CELL_WIDTH = 92;
const MAX_COLUMN_COUNT = 6;
const ICON_SIZE = 28;

type FormGridProps = {
  value: MedicationForm;
  onChange: (form: MedicationForm) => void;
};

export const FormGrid = ({ value, onChange }: FormGridProps) => {
  const { t } = useTranslation('editor');
  const { colors } = useAppTheme();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [gridWidth, setGridWidth] = useState(windowWidth - 2 * spacing.xl);
  const columnCount = clamp(
    Math.floor(gridWidth / (MIN_CELL_WIDTH * fontScale)),
    1,
    MAX_COLUMN_COUNT,
  );
  const cellWidth = `${Math.floor(100 / columnCount)}%` as const;

  return (
    <View
      role="radiogroup"
      aria-label={t('form.title')}
      onLayout={event => setGridWidth(event.nativeEvent.layout.width)}
      style={styles.grid}
    >
      {MEDICATION_FORMS.map(form => {
        const isSelected = form === value;
        return (
          <AppPressable
            key={form}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(form)}
            style={[
              styles.cell,
              { width: cellWidth },
              isSelected && { backgroundColor: colors.primary },
            ]}
          >
            <MedicationFormIcon
              form={form}
              size={ICON_SIZE}
              color={isSelected ? colors.onPrimary : colors.primary}
            />
            <AppText
              variant={isSelected ? 'label' : 'caption'}
              color={isSelected ? 'onPrimary' : 'onSurface'}
              isCentered
            >
              {t(`form.names.${form}`)}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs / 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.cell,
  },
});

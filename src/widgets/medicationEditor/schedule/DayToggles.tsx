import { daysInWeek } from 'date-fns/constants';
import { xor } from 'es-toolkit';
import { useController, type FieldPathByValue } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { MedicationValues } from '../../../features/medications/form/formValues';
import { radii, sizes, spacing } from '../../../shared/theme/tokens';
import { useAppTheme } from '../../../shared/theme/useAppTheme';
import { useIsLargeText } from '../../../shared/ui/accessibility/useIsLargeText';
import { Field } from '../../../shared/ui/fields/Field';
import { AppPressable } from '../../../shared/ui/primitives/AppPressable';
import { AppText } from '../../../shared/ui/primitives/AppText';
import { ScrollAnchor } from '../ScrollAnchor';
import { useEditorForm } from '../useEditorForm';

const LARGE_TEXT_COLUMN_COUNT = 4;

type DayTogglesProps = {
  name: FieldPathByValue<MedicationValues, number[]>;
  label: string;
  hint?: string;
  days: number[];
  /** The short text is shown, and screen readers get the long one. */
  formatDay: (day: number, width: 'short' | 'long') => string;
};

/** Selects any of `days`, which it shows in rows of seven. */
export const DayToggles = ({ name, label, hint, days, formatDay }: DayTogglesProps) => {
  const { colors } = useAppTheme();
  const { control } = useEditorForm();
  const { field, fieldState } = useController({ control, name });
  const columnCount = useIsLargeText() ? LARGE_TEXT_COLUMN_COUNT : daysInWeek;
  // Rounding down keeps the last cell of a row from wrapping.
  const width = `${Math.floor(1000 / columnCount) / 10}%` as const;

  const toggleDay = (day: number) =>
    field.onChange(xor(field.value, [day]).sort((first, second) => first - second));

  return (
    <ScrollAnchor name={name}>
      <Field label={label} hint={hint} error={fieldState.error?.message}>
        <View role="group" aria-label={label} style={styles.grid}>
          {days.map(day => {
            const isSelected = field.value.includes(day);
            const colorStyle = {
              backgroundColor: isSelected ? colors.primary : colors.surfaceContainerHigh,
              borderColor: isSelected ? colors.primary : colors.outline,
            };
            return (
              <AppPressable
                key={day}
                role="checkbox"
                aria-label={formatDay(day, 'long')}
                aria-checked={isSelected}
                isRepeatable
                onPress={() => toggleDay(day)}
                style={[styles.cell, { width }]}
              >
                <View style={[styles.toggle, colorStyle]}>
                  <AppText variant="label" color={isSelected ? 'onPrimary' : 'onSurface'}>
                    {formatDay(day, 'short')}
                  </AppText>
                </View>
              </AppPressable>
            );
          })}
        </View>
      </Field>
    </ScrollAnchor>
  );
};

const styles = StyleSheet.create({
  // The grid extends into the padding of the card, so that seven touch targets fit a 360-wide screen.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xl / 2 },
  cell: { minHeight: sizes.touchTarget, padding: spacing.xs / 2 },
  toggle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.cell,
  },
});

import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MOOD_RATINGS, type NoteContent } from '../../features/notes/noteSchemas';
import { radii, sizes, spacing } from '../../shared/theme/tokens';
import { useAppTheme } from '../../shared/theme/useAppTheme';
import { Field } from '../../shared/ui/fields/Field';
import { WrappingRow } from '../../shared/ui/layout/WrappingRow';
import { AppPressable } from '../../shared/ui/primitives/AppPressable';
import { AppText } from '../../shared/ui/primitives/AppText';

export const MoodField = () => {
  const { t } = useTranslation('notes');
  const { colors } = useAppTheme();
  const { field } = useController<NoteContent, 'mood'>({ name: 'mood' });
  const { clearErrors, getValues } = useFormContext<NoteContent>();

  const handleChange = (mood: number | null) => {
    field.onChange(mood);
    // A rating makes the text optional.
    if (getValues('text').trim() === '') {
      clearErrors('text');
    }
  };

  return (
    <Field label={t('mood.label')} hint={field.value === null ? undefined : t('mood.clearHint')}>
      <WrappingRow role="radiogroup" aria-label={t('mood.label')} style={styles.row}>
        {MOOD_RATINGS.map(rating => {
          const isSelected = rating === field.value;
          const word = t(`moods.rating${rating}`);
          const color = isSelected ? 'onPrimary' : 'onSurface';
          return (
            <AppPressable
              key={rating}
              role="radio"
              aria-label={t('mood.option', { word, rating })}
              aria-checked={isSelected}
              onPress={() => handleChange(isSelected ? null : rating)}
              style={[
                styles.cell,
                { backgroundColor: isSelected ? colors.primary : colors.surfaceContainerHighest },
              ]}
            >
              <AppText variant="title" color={color}>
                {rating}
              </AppText>
              <AppText variant="label" color={color}>
                {word}
              </AppText>
            </AppPressable>
          );
        })}
      </WrappingRow>
    </Field>
  );
};

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.cell,
  },
});

import { xor } from 'es-toolkit';
import Circle from 'lucide-react-native/icons/circle';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatWeekday } from '../../../shared/locale/formatDateTime';
import { listWeekdays } from '../../../shared/locale/region';
import { Chip } from '../../../shared/ui/controls/Chip';
import { Field } from '../../../shared/ui/fields/Field';
import { WrappingRow } from '../../../shared/ui/layout/WrappingRow';
import { ScrollAnchor } from '../ScrollAnchor';
import { useEditorForm } from '../useEditorForm';

type WeekdaysFieldProps = {
  index: number;
};

export const WeekdaysField = ({ index }: WeekdaysFieldProps) => {
  const { t } = useTranslation('editor');
  const { control } = useEditorForm();
  const { field, fieldState } = useController({ control, name: `schedules.${index}.weekdays` });

  const toggleWeekday = (weekday: number) =>
    field.onChange(xor(field.value, [weekday]).sort((first, second) => first - second));

  return (
    <ScrollAnchor name={field.name}>
      <Field label={t('schedule.weekdays')} error={fieldState.error?.message}>
        <WrappingRow role="group" aria-label={t('schedule.weekdays')}>
          {listWeekdays().map(weekday => (
            <Chip
              key={weekday}
              role="checkbox"
              // An icon in both states keeps the width constant, so the chips stay in position.
              icon={Circle}
              label={formatWeekday(weekday, 'short')}
              accessibilityLabel={formatWeekday(weekday, 'long')}
              isSelected={field.value.includes(weekday)}
              onPress={() => toggleWeekday(weekday)}
            />
          ))}
        </WrappingRow>
      </Field>
    </ScrollAnchor>
  );
};

import Calendar1 from 'lucide-react-native/icons/calendar-1';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Hand from 'lucide-react-native/icons/hand';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sun from 'lucide-react-native/icons/sun';
import Timer from 'lucide-react-native/icons/timer';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SCHEDULE_KINDS, type ScheduleKind } from '../../../features/medications/form/formValues';
import { Field } from '../../../shared/ui/fields/Field';
import { FieldButton } from '../../../shared/ui/fields/FieldButton';
import { InputFrame } from '../../../shared/ui/fields/InputFrame';
import { ChoiceList } from '../../../shared/ui/lists/ChoiceList';
import { Sheet } from '../../../shared/ui/overlays/Sheet';
import type { IconComponent } from '../../../shared/ui/primitives/types';
import { useEditorForm } from '../useEditorForm';

const KIND_ICONS: Record<ScheduleKind, IconComponent> = {
  daily: Sun,
  weekdays: CalendarDays,
  interval: Timer,
  monthly: Calendar1,
  cycle: RefreshCw,
  taper: TrendingDown,
  prn: Hand,
};

type KindFieldProps = {
  index: number;
};

export const KindField = ({ index }: KindFieldProps) => {
  const { t } = useTranslation('editor');
  const { control, getValues, setValue } = useEditorForm();
  const path = `schedules.${index}` as const;
  const { field } = useController({ control, name: `${path}.kind` });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('schedule.kind');

  const handleSelect = (kind: ScheduleKind) => {
    const { amount, times, steps } = getValues(path);
    if (kind === 'taper' && steps.length === 0) {
      setValue(`${path}.steps`, [{ amount, times, dayCount: '' }]);
    }
    field.onChange(kind);
    setIsSheetOpen(false);
  };

  return (
    <Field label={label}>
      <InputFrame isFocused={isSheetOpen}>
        <FieldButton
          label={label}
          valueText={t(`schedule.kinds.${field.value}`)}
          icon={ChevronDown}
          onPress={() => setIsSheetOpen(true)}
        />
      </InputFrame>
      <Sheet
        isOpen={isSheetOpen}
        title={label}
        variant="list"
        onClose={() => setIsSheetOpen(false)}
      >
        <ChoiceList
          accessibilityLabel={label}
          options={SCHEDULE_KINDS.map(kind => ({
            value: kind,
            icon: KIND_ICONS[kind],
            label: t(`schedule.kinds.${kind}`),
            detail: t(`schedule.kindExamples.${kind}`),
          }))}
          value={field.value}
          onChange={handleSelect}
        />
      </Sheet>
    </Field>
  );
};

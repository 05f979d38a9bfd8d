import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { describeDosage } from '../../../features/medications/describeDosage';
import { createScheduleSchema } from '../../../features/medications/form/createScheduleSchema';
import { Button } from '../../../shared/ui/controls/Button';
import { CollapsibleCard } from '../../../shared/ui/layout/CollapsibleCard';
import { useDraft } from '../useDraft';
import { useEditorForm } from '../useEditorForm';

type CollapsibleScheduleCardProps = {
  index: number;
  isExpanded: boolean;
  onToggle: () => void;
  onRemove: () => void;
  children: ReactNode;
};

export const CollapsibleScheduleCard = ({
  index,
  onRemove,
  children,
  ...cardProps
}: CollapsibleScheduleCardProps) => {
  const { t } = useTranslation('editor');
  const { control } = useEditorForm();
  const { changeDate } = useDraft();
  const [values, doseUnit] = useWatch({ control, name: [`schedules.${index}`, 'doseUnit'] });
  // `values` is undefined between the removal of the last schedule and the unmount of its card.
  const schedule = createScheduleSchema({ changeDate, minGapMs: 0 })
    .optional()
    .safeParse(values).data;
  const lines = schedule
    ? describeDosage(
        { doseAmount: schedule.amount ?? 0, doseUnit, schedules: [schedule] },
        changeDate,
      )
    : [t('schedule.incomplete')];
  const number = index + 1;

  return (
    <CollapsibleCard
      {...cardProps}
      title={t('schedule.numberedTitle', { number })}
      summary={lines.join('\n') || t('schedule.ended')}
    >
      {children}
      <Button variant="text" icon={X} label={t('schedule.remove', { number })} onPress={onRemove} />
    </CollapsibleCard>
  );
};

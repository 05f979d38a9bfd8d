import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { suggestNextSchedule } from '../../../features/medications/form/suggestNextSchedule';
import { MAX_SCHEDULES_PER_MEDICATION } from '../../../features/schedules/schedule';
import { useToday } from '../../../shared/time/useNow';
import { Button } from '../../../shared/ui/controls/Button';
import { Card } from '../../../shared/ui/layout/Card';
import { Gutter } from '../../../shared/ui/layout/Gutter';
import { AppText } from '../../../shared/ui/primitives/AppText';
import { ScrollAnchor } from '../ScrollAnchor';
import { useEditorForm } from '../useEditorForm';
import { CollapsibleScheduleCard } from './CollapsibleScheduleCard';
import { OverlapCaution } from './OverlapCaution';
import { ScheduleFields } from './ScheduleFields';

type ScheduleListProps = {
  /** Of several schedules, at most this one shows its fields. A single schedule always does. */
  expandedIndex: number | null;
  onExpand: (index: number | null) => void;
};

export const ScheduleList = ({ expandedIndex, onExpand }: ScheduleListProps) => {
  const { t } = useTranslation('editor');
  const today = useToday();
  const { control, getValues } = useEditorForm();
  const { fields, append, remove } = useFieldArray({ control, name: 'schedules' });
  const isFull = fields.length >= MAX_SCHEDULES_PER_MEDICATION;

  const handleAdd = () => {
    append(suggestNextSchedule(getValues('schedules'), today), { shouldFocus: false });
    onExpand(fields.length);
  };

  const handleRemove = (index: number) => {
    remove(index);
    onExpand(null);
  };

  return (
    <>
      {fields.map(({ id }, index) => (
        <ScrollAnchor key={id} name={`schedules.${index}`}>
          {fields.length === 1 ? (
            <Card title={t('schedule.title')}>
              <ScheduleFields index={index} isOnlySchedule />
            </Card>
          ) : (
            <CollapsibleScheduleCard
              index={index}
              isExpanded={index === expandedIndex}
              onToggle={() => onExpand(index === expandedIndex ? null : index)}
              onRemove={() => handleRemove(index)}
            />
          )}
        </ScrollAnchor>
      ))}
      <Gutter>
        {fields.length > 1 && <OverlapCaution />}
        <Button
          variant="tonal"
          icon={Plus}
          label={t('schedule.add')}
          isDisabled={isFull}
          onPress={handleAdd}
        />
        <AppText variant="caption" color="onSurfaceVariant" isCentered>
          {isFull
            ? t('schedule.limitReached', { max: MAX_SCHEDULES_PER_MEDICATION })
            : t('schedule.addHint')}
        </AppText>
      </Gutter>
    </>
  );
};

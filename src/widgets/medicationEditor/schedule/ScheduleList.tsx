import Plus from 'lucide-react-native/icons/plus';
import { use, useState } from 'react';
import { useFieldArray, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MedicationValues } from '../../../features/medications/form/formValues';
import { suggestNextSchedule } from '../../../features/medications/form/suggestNextSchedule';
import { MAX_SCHEDULES_PER_MEDICATION } from '../../../features/schedules/schedule';
import { spacing } from '../../../shared/theme/tokens';
import { Button } from '../../../shared/ui/controls/Button';
import { Card } from '../../../shared/ui/layout/Card';
import { Gutter } from '../../../shared/ui/layout/Gutter';
import { AppText } from '../../../shared/ui/primitives/AppText';
import { ScrollAnchor } from '../ScrollAnchor';
import { useDraft } from '../useDraft';
import { useEditorForm } from '../useEditorForm';
import { ScrollRequestContext } from '../useFieldScroll';
import { CollapsibleScheduleCard } from './CollapsibleScheduleCard';
import { ScheduleFields } from './ScheduleFields';

type ScheduleListProps = {
  canChangeUnit: boolean;
  onScrollToField: (name: FieldPath<MedicationValues>) => void;
};

export const ScheduleList = ({ canChangeUnit, onScrollToField }: ScheduleListProps) => {
  const { t } = useTranslation('editor');
  const { control, getValues } = useEditorForm();
  const { summary } = useDraft();
  const scrollRequest = use(ScrollRequestContext);
  const { fields, append, remove } = useFieldArray({ control, name: 'schedules' });
  // Of several schedules, at most this one shows its fields. A single schedule always does.
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const isFull = fields.length >= MAX_SCHEDULES_PER_MEDICATION;

  const scrollTarget = fields.find((_, index) =>
    scrollRequest?.name.startsWith(`schedules.${index}.`),
  );
  if (scrollTarget && scrollTarget.scheduleId !== expandedId) {
    setExpandedId(scrollTarget.scheduleId);
  }

  const expandSchedule = (scheduleId: string | null, index: number) => {
    setExpandedId(scheduleId);
    onScrollToField(`schedules.${index}`);
  };

  const handleAdd = () => {
    const schedule = suggestNextSchedule(getValues('schedules'), summary?.continuationAt ?? null);
    append(schedule, { shouldFocus: false });
    expandSchedule(schedule.scheduleId, fields.length);
  };

  const handleRemove = (index: number) => {
    remove(index);
    expandSchedule(null, 0);
  };

  return (
    <>
      {fields.map(({ id, scheduleId }, index) => (
        <ScrollAnchor key={id} name={`schedules.${index}`}>
          {fields.length === 1 ? (
            <Card>
              <ScheduleFields index={index} showsUnitField={canChangeUnit} />
            </Card>
          ) : (
            <CollapsibleScheduleCard
              index={index}
              isExpanded={scheduleId === expandedId}
              onToggle={() => expandSchedule(scheduleId === expandedId ? null : scheduleId, index)}
              onRemove={() => handleRemove(index)}
            >
              <ScheduleFields index={index} showsUnitField={canChangeUnit && index === 0} />
            </CollapsibleScheduleCard>
          )}
        </ScrollAnchor>
      ))}
      <Gutter>
        <View style={styles.addButton}>
          <Button
            variant="text"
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
        </View>
      </Gutter>
    </>
  );
};

const styles = StyleSheet.create({
  addButton: { marginTop: -spacing.md },
});

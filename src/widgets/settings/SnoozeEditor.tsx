import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SNOOZE_MINUTE_OPTIONS, updateProfile } from '../../features/profile/profile';
import { useCommand } from '../../shared/services/useCommand';
import { Button } from '../../shared/ui/controls/Button';
import { PickerField } from '../../shared/ui/fields/PickerField';

type SnoozeEditorProps = {
  initialMinutes: number;
  onSaved: () => void;
};

export const SnoozeEditor = ({ initialMinutes, onSaved }: SnoozeEditorProps) => {
  const { t } = useTranslation(['settings', 'common']);
  const [snoozeMinutes, setSnoozeMinutes] = useState(initialMinutes);
  const saveCommand = useCommand(updateProfile, onSaved);
  return (
    <>
      <PickerField<number>
        label={t('reminders.snoozeField')}
        options={SNOOZE_MINUTE_OPTIONS.map(minutes => ({
          value: minutes,
          label: t('reminders.snoozeMinutes', { count: minutes }),
        }))}
        value={snoozeMinutes}
        onChange={setSnoozeMinutes}
      />
      <Button
        label={t('common:save')}
        isLoading={saveCommand.isPending}
        onPress={() => saveCommand.mutate({ snoozeMinutes })}
      />
    </>
  );
};

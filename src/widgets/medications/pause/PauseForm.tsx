import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  countPauseDays,
  findPauseError,
  toPauseDates,
  type PauseDraft,
} from '../../../features/prescriptions/pauseDraft';
import type { PauseProposal } from '../../../features/prescriptions/previewPause';
import { useToday } from '../../../shared/time/useNow';
import { Button } from '../../../shared/ui/controls/Button';
import { ChoiceChips } from '../../../shared/ui/controls/ChoiceChips';
import { usePauseCommands } from '../usePauseCommands';
import { PauseDateFields } from './PauseDateFields';
import { PauseSummary } from './PauseSummary';

const PRESET_DAY_COUNTS = [1, 2, 3, 5, 7, 14];
const UNTIL_RESUMED = 'untilResumed';

type PauseFormProps = {
  proposal: PauseProposal;
  pauseId?: string;
  onSaved: () => void;
};

export const PauseForm = ({ proposal, pauseId, onSaved }: PauseFormProps) => {
  const { t } = useTranslation(['medications', 'common']);
  const today = useToday();
  const { medication } = proposal;
  const { savePause, endPause, isSavingPause } = usePauseCommands(medication, onSaved);
  const pause = medication.pauses.find(({ id }) => id === pauseId);
  const otherPauses = medication.pauses.filter(other => other !== pause);
  const [draft, setDraft] = useState<PauseDraft>(
    pause
      ? { firstDate: pause.firstDate, end: { lastDate: pause.lastDate } }
      : { firstDate: proposal.firstDate, end: { dayCount: 1 } },
  );
  const dates = toPauseDates(draft);
  const error = findPauseError(dates, otherPauses);
  const input = { ...dates, id: pauseId, medicationId: medication.id };

  return (
    <>
      <ChoiceChips<number | typeof UNTIL_RESUMED>
        accessibilityLabel={t('pause.length')}
        options={[
          ...PRESET_DAY_COUNTS.map(count => ({ value: count, label: t('pause.days', { count }) })),
          { value: UNTIL_RESUMED, label: t('pause.untilResumed') },
        ]}
        value={countPauseDays(dates) ?? UNTIL_RESUMED}
        onChange={value =>
          setDraft({
            ...draft,
            end: value === UNTIL_RESUMED ? { lastDate: null } : { dayCount: value },
          })
        }
      />
      <PauseDateFields
        dates={dates}
        error={error}
        onChangeFirstDate={firstDate => setDraft({ ...draft, firstDate })}
        onChangeLastDate={lastDate => setDraft({ ...draft, end: { lastDate } })}
      />
      {!error && <PauseSummary input={input} />}
      <Button
        label={t(pause ? 'common:save' : 'actions.pause')}
        isDisabled={error !== null}
        isLoading={isSavingPause}
        onPress={() => savePause(input)}
      />
      {pause && (
        <Button
          variant="tonal"
          label={t(pause.firstDate <= today ? 'actions.resume' : 'actions.cancelPause')}
          onPress={() => endPause(pause.id)}
        />
      )}
    </>
  );
};

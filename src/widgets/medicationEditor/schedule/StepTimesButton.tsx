import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DEFAULT_TIME } from '../../../features/medications/form/formValues';
import { formatClockTime } from '../../../shared/locale/formatDateTime';
import { sizes, spacing } from '../../../shared/theme/tokens';
import type { ClockTime } from '../../../shared/time/clockTime';
import { Button } from '../../../shared/ui/controls/Button';
import { InputFrame } from '../../../shared/ui/fields/InputFrame';
import { Sheet } from '../../../shared/ui/overlays/Sheet';
import { AppPressable } from '../../../shared/ui/primitives/AppPressable';
import { AppText } from '../../../shared/ui/primitives/AppText';
import { TimesField } from './TimesField';

type StepTimesButtonProps = {
  label: string;
  times: ClockTime[];
  onChange: (times: ClockTime[]) => void;
};

/** Shows the time of a step of a taper, or the number of its times, and opens a sheet for them. */
export const StepTimesButton = ({ label, times, onChange }: StepTimesButtonProps) => {
  const { t } = useTranslation(['editor', 'common']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [firstTime = DEFAULT_TIME] = times;
  const value =
    times.length > 1 ? t('taper.dailyCount', { count: times.length }) : formatClockTime(firstTime);
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <InputFrame isFocused={isSheetOpen}>
      <AppPressable
        aria-label={t('common:labelWithValue', { label, value })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <AppText isCentered>{value}</AppText>
      </AppPressable>
      <Sheet isOpen={isSheetOpen} title={label} onClose={closeSheet}>
        <TimesField times={times} hint={t('taper.timesHint')} onChange={onChange} />
        <Button label={t('common:done')} onPress={closeSheet} />
      </Sheet>
    </InputFrame>
  );
};

const styles = StyleSheet.create({
  button: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget, padding: spacing.xs },
});

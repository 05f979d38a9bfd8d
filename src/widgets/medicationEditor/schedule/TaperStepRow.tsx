import X from 'lucide-react-native/icons/x';
import { useWatch, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatShortDate } from '../../../shared/locale/formatDateTime';
import { sizes, spacing } from '../../../shared/theme/tokens';
import { typography } from '../../../shared/theme/typography';
import type { Period } from '../../../shared/time/calendarDate';
import type { ClockTime } from '../../../shared/time/clockTime';
import { useToday } from '../../../shared/time/useNow';
import { useAnnouncement } from '../../../shared/ui/accessibility/useAnnouncement';
import { useIsLargeText } from '../../../shared/ui/accessibility/useIsLargeText';
import { IconButton } from '../../../shared/ui/controls/IconButton';
import { AppText } from '../../../shared/ui/primitives/AppText';
import { EditorTextField } from '../EditorTextField';
import { useEditorForm } from '../useEditorForm';
import { StepTimesButton } from './StepTimesButton';

/** The column labels. At large text sizes each step is stacked and has labels of its own. */
export const TaperHeader = () => {
  const { t } = useTranslation('editor');
  return useIsLargeText() ? null : (
    <View aria-hidden style={[styles.row, styles.header]}>
      {(['amount', 'times', 'days'] as const).map(column => (
        <AppText key={column} variant="label" color="onSurfaceVariant" style={styles[column]}>
          {t(`taper.columns.${column}`)}
        </AppText>
      ))}
      <View style={styles.removeButton} />
    </View>
  );
};

type TaperStepRowProps = {
  path: `schedules.${number}.steps.${number}`;
  number: number;
  /** Undefined while an earlier step has no valid length. */
  dates: Period | undefined;
  isOpenEnded: boolean;
  onTimesChange: (times: ClockTime[]) => void;
  onRemove?: () => void;
};

export const TaperStepRow = ({
  path,
  number,
  dates,
  isOpenEnded,
  onTimesChange,
  onRemove,
}: TaperStepRowProps) => {
  const { t } = useTranslation('editor');
  const today = useToday();
  const isTable = !useIsLargeText();
  const { control, getFieldState } = useEditorForm();
  const formState = useFormState({ control, name: path });
  const times = useWatch({ control, name: `${path}.times` });
  const error =
    getFieldState(`${path}.amount`, formState).error ??
    getFieldState(`${path}.dayCount`, formState).error;
  const errorText = isTable ? error?.message : undefined;
  useAnnouncement(errorText);

  const describeDates = ({ firstDate, lastDate }: Period) =>
    lastDate === null || isOpenEnded
      ? t('taper.stepStart', { date: formatShortDate(firstDate, today) })
      : t('taper.stepDates', {
          firstDate: formatShortDate(firstDate, today),
          lastDate: formatShortDate(lastDate, today),
        });

  return (
    <View style={styles.step}>
      <View style={isTable && styles.row}>
        <View style={isTable && styles.amount}>
          <EditorTextField
            name={`${path}.amount`}
            kind="amount"
            label={t('taper.stepAmount', { number })}
            isBare={isTable}
          />
        </View>
        <View style={isTable ? styles.times : styles.stackedTimes}>
          <StepTimesButton
            label={t('taper.stepTimes', { number })}
            times={times}
            onChange={onTimesChange}
          />
        </View>
        <View style={isTable && styles.days}>
          {isOpenEnded ? (
            <AppText color="onSurfaceVariant">{t('taper.noEnd')}</AppText>
          ) : (
            <EditorTextField
              name={`${path}.dayCount`}
              kind="integer"
              label={t('taper.stepDays', { number })}
              isBare={isTable}
            />
          )}
        </View>
        <View style={styles.removeButton}>
          {onRemove && (
            <IconButton
              icon={X}
              accessibilityLabel={t('taper.remove', { number })}
              onPress={onRemove}
            />
          )}
        </View>
      </View>
      <AppText
        role={errorText ? 'alert' : undefined}
        variant="caption"
        color={errorText ? 'error' : 'onSurfaceVariant'}
        style={styles.message}
      >
        {errorText ?? (dates && describeDates(dates))}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  step: { gap: spacing.xs, marginTop: spacing.sm },
  header: { marginBottom: -spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  amount: { flex: 1 },
  times: { flex: 1.4 },
  stackedTimes: { marginBottom: spacing.lg },
  days: { flex: 1 },
  // The touch target extends into the padding of the card.
  removeButton: { width: sizes.touchTarget, marginLeft: -spacing.sm, marginRight: -spacing.lg },
  message: { minHeight: typography.caption.lineHeight },
});

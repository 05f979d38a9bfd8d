import { useTranslation } from 'react-i18next';

import { formatAmount } from '../../features/medications/amounts';
import { formatRelativeDateTime } from '../../shared/locale/formatDateTime';
import { useToday } from '../../shared/time/useNow';
import { Button } from '../../shared/ui/controls/Button';
import { Dialog } from '../../shared/ui/overlays/Dialog';
import { QuestionDialog } from '../../shared/ui/overlays/QuestionDialog';
import { IntakeForm } from './IntakeForm';
import { IntakeTimeDialog } from './IntakeTimeDialog';
import { OverdoseDialog } from './OverdoseDialog';
import { useIntakeFlow, type IntakeFlow, type IntakeStep } from './useIntakeFlow';

type IntakeDialogsProps = {
  flow: IntakeFlow;
};

export const IntakeDialogs = ({ flow }: IntakeDialogsProps) => {
  const { t } = useTranslation('doses');
  const today = useToday();
  const { step, isSaving, submitRequest, openForm, takeDose, finishFlow } = flow;

  switch (step?.status) {
    case 'timeQuestion':
      return (
        <IntakeTimeDialog
          dose={step.dose}
          onSubmit={submitRequest}
          onOpenForm={openForm}
          onCancel={finishFlow}
        />
      );
    case 'nextDoseQuestion':
      return (
        <QuestionDialog
          title={t('nextDose.title', { name: step.request.label })}
          text={t('nextDose.text', {
            amount: formatAmount(step.dose.amount, step.dose.unit),
            dateTime: formatRelativeDateTime(step.dose.scheduledAt, today),
          })}
          onCancel={finishFlow}
        >
          <Button label={t('nextDose.yes')} onPress={() => takeDose(step.dose)} />
          <Button variant="tonal" label={t('nextDose.no')} onPress={() => openForm(step.request)} />
        </QuestionDialog>
      );
    case 'tooClose':
      return (
        <QuestionDialog
          title={t('tooClose.title', { name: step.request.label })}
          text={t('tooClose.text', { dateTime: formatRelativeDateTime(step.lastIntakeAt, today) })}
          onCancel={finishFlow}
        >
          <Button
            variant="tonal"
            label={t('tooClose.confirm')}
            onPress={() => submitRequest({ ...step.request, isCloseIntakeAccepted: true })}
          />
        </QuestionDialog>
      );
    case 'form':
      return (
        <Dialog
          isOpen
          title={t(`form.titles.${step.request.kind}`, { name: step.request.label })}
          onClose={finishFlow}
        >
          <IntakeForm
            request={step.request}
            isSaving={isSaving}
            onSubmit={submitRequest}
            onCancel={finishFlow}
          />
        </Dialog>
      );
    case 'warning':
      return (
        <OverdoseDialog
          request={step.request}
          warning={step.warning}
          nextAllowedAt={step.nextAllowedAt}
          isSaving={isSaving}
          onTakeAnyway={() => submitRequest({ ...step.request, isWarningAccepted: true })}
          onClose={finishFlow}
        />
      );
    default:
      return null;
  }
};

type StandaloneIntakeDialogsProps = {
  initialStep: IntakeStep;
  onFinish: () => void;
};

/** Runs an intake flow of its own, from `initialStep` on. */
export const StandaloneIntakeDialogs = ({
  initialStep,
  onFinish,
}: StandaloneIntakeDialogsProps) => <IntakeDialogs flow={useIntakeFlow(onFinish, initialStep)} />;

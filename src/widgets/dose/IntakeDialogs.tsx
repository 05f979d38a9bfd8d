import { useTranslation } from 'react-i18next';

import { Dialog } from '../../shared/ui/overlays/Dialog';
import { IntakeForm } from './IntakeForm';
import { createDoseRequest } from './intakeRequest';
import { IntakeTimeDialog } from './IntakeTimeDialog';
import { OverdoseDialog } from './OverdoseDialog';
import type { IntakeFlow } from './useIntakeFlow';

type IntakeDialogsProps = {
  flow: IntakeFlow;
};

export const IntakeDialogs = ({ flow }: IntakeDialogsProps) => {
  const { t } = useTranslation('doses');
  const { step, isSaving, submitRequest, openForm, finishFlow } = flow;

  switch (step?.kind) {
    case 'timeQuestion': {
      const request = createDoseRequest(step.dose);
      const onTimeRequest = { ...request, intakeAt: step.dose.scheduledAt };
      return (
        <IntakeTimeDialog
          dose={step.dose}
          onSelectOnTime={() => submitRequest(onTimeRequest)}
          onSelectNow={() => submitRequest(request)}
          onSelectOther={() => openForm(onTimeRequest)}
          onCancel={finishFlow}
        />
      );
    }
    case 'form':
      return (
        <Dialog
          isOpen
          title={t(`form.titles.${step.request.kind}`, { name: step.request.name })}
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
          name={step.request.name}
          unit={step.request.unit}
          warning={step.warning}
          onTakeAnyway={() => submitRequest({ ...step.request, isWarningAccepted: true })}
          onCancel={finishFlow}
        />
      );
    default:
      return null;
  }
};

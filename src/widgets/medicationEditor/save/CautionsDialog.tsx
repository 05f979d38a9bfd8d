import { useTranslation } from 'react-i18next';

import { formatMedicationLabel } from '../../../features/medications/medication';
import type { SaveReview } from '../../../features/prescriptions/reviewSave';
import { useToday } from '../../../shared/time/useNow';
import { Button } from '../../../shared/ui/controls/Button';
import { Banner } from '../../../shared/ui/feedback/Banner';
import { Dialog } from '../../../shared/ui/overlays/Dialog';
import { describeCaution } from './describeCaution';

type CautionsDialogProps = {
  review: SaveReview;
  onConfirm: () => void;
  onCancel: () => void;
};

export const CautionsDialog = ({
  review: { input, cautions },
  onConfirm,
  onCancel,
}: CautionsDialogProps) => {
  const { t } = useTranslation(['editor', 'common']);
  const today = useToday();
  const texts = cautions.map(caution => describeCaution(caution, input.doseUnit, today));
  return (
    <Dialog
      isOpen
      title={t('cautions.title', { name: formatMedicationLabel(input.name, input.strength) })}
      onClose={onCancel}
      buttons={
        <>
          <Button label={t('common:unsavedChanges.keepEditing')} onPress={onCancel} />
          <Button variant="neutral" label={t('cautions.confirm')} onPress={onConfirm} />
        </>
      }
    >
      {texts.map(text => (
        <Banner key={text} tone="warning" text={text} />
      ))}
    </Dialog>
  );
};

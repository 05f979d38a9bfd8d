import { useTranslation } from 'react-i18next';

import { createMedicationList } from '../../features/report/createMedicationList';
import { usePdfExport } from '../../features/report/reportHooks';
import { usePatientForm } from '../../features/report/usePatientForm';
import { Button } from '../../shared/ui/controls/Button';
import { TextField } from '../../shared/ui/fields/TextField';
import { AppText } from '../../shared/ui/primitives/AppText';
import { PatientNameField } from './PatientNameField';
import { PdfExportDialogs } from './PdfExportDialogs';

type MedicationListFormProps = {
  onShared: () => void;
};

export const MedicationListForm = ({ onShared }: MedicationListFormProps) => {
  const { t } = useTranslation('report');
  const patientForm = usePatientForm();
  const pdfExport = usePdfExport(onShared);

  const handleCreate = () =>
    pdfExport.exportPdf(async (services, onProgress) => {
      await patientForm.saveDraft();
      return createMedicationList(services, onProgress);
    });

  return (
    <>
      <AppText color="onSurfaceVariant">{t('list.introduction')}</AppText>
      <PatientNameField form={patientForm} />
      <TextField
        {...patientForm.getFieldProps('allergies')}
        label={t('patient.allergies')}
        hint={t('patient.allergiesHint')}
        autoCorrect={false}
        multiline
      />
      <Button
        label={t('create')}
        isDisabled={!patientForm.isValid}
        isLoading={pdfExport.isPending}
        onPress={handleCreate}
      />
      <PdfExportDialogs pdfExport={pdfExport} />
    </>
  );
};

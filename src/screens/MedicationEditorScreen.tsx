import type { StackScreenProps } from '../shared/navigation/routes';
import { MedicationEditor } from '../widgets/medicationEditor/MedicationEditor';
import { StoredMedicationEditor } from '../widgets/medicationEditor/StoredMedicationEditor';

export const MedicationEditorScreen = ({ route }: StackScreenProps<'MedicationEditor'>) => {
  const medicationId = route.params?.medicationId;
  return medicationId === undefined ? (
    <MedicationEditor />
  ) : (
    <StoredMedicationEditor
      key={medicationId}
      medicationId={medicationId}
      view={route.params?.view}
    />
  );
};

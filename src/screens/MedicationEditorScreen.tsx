import Pill from 'lucide-react-native/icons/pill';
import { useTranslation } from 'react-i18next';

import { useMedicationSnapshot } from '../features/medications/medicationHooks';
import type { MedicationEditorView, StackScreenProps } from '../shared/navigation/routes';
import { useAppNavigation } from '../shared/navigation/useAppNavigation';
import { EmptyState } from '../shared/ui/feedback/EmptyState';
import { QueryContent } from '../shared/ui/feedback/QueryContent';
import { Screen } from '../shared/ui/layout/Screen';
import { MedicationEditor } from '../widgets/medicationEditor/MedicationEditor';

type StoredMedicationEditorProps = {
  medicationId: string;
  view?: MedicationEditorView;
};

/** Loads a medication and then shows its editor. */
const StoredMedicationEditor = ({ medicationId, view }: StoredMedicationEditorProps) => {
  const { t } = useTranslation('editor');
  const navigation = useAppNavigation();
  const medicationQuery = useMedicationSnapshot(medicationId);

  if (medicationQuery.data) {
    return <MedicationEditor medication={medicationQuery.data} initialView={view} />;
  }
  return (
    <Screen title={t('titles.edit')} onBack={navigation.goBack}>
      <QueryContent query={medicationQuery}>
        {() => <EmptyState icon={Pill} title={t('notFound')} />}
      </QueryContent>
    </Screen>
  );
};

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

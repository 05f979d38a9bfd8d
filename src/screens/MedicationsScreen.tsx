import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { useMedications } from '../features/medications/medicationHooks';
import { useAppNavigation } from '../shared/navigation/useAppNavigation';
import { EmptyState } from '../shared/ui/feedback/EmptyState';
import { QueryContent } from '../shared/ui/feedback/QueryContent';
import { Screen } from '../shared/ui/layout/Screen';
import { MedicationList } from '../widgets/medications/list/MedicationList';
import { MedicationListButton } from '../widgets/report/MedicationListButton';

export const MedicationsScreen = () => {
  const { t } = useTranslation('medications');
  const navigation = useAppNavigation();
  const medicationsQuery = useMedications();
  const isEmpty = medicationsQuery.data?.length === 0;
  const hasActiveMedication = medicationsQuery.data?.some(({ status }) => status === 'active');

  return (
    <Screen
      title={t('title')}
      action={hasActiveMedication && <MedicationListButton />}
      isScrollable={isEmpty}
    >
      <QueryContent query={medicationsQuery}>
        {medications =>
          isEmpty ? (
            <EmptyState
              icon={Pill}
              title={t('empty.firstUseTitle')}
              text={t('empty.active.text')}
              action={{
                label: t('add'),
                icon: Plus,
                onPress: () => navigation.navigate('MedicationEditor'),
              }}
            />
          ) : (
            <MedicationList medications={medications} />
          )
        }
      </QueryContent>
    </Screen>
  );
};

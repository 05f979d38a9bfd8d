import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import History from 'lucide-react-native/icons/history';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { useDuplicateMedication } from '../../../features/medications/medicationHooks';
import type { MedicationEditorView } from '../../../shared/navigation/routes';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { Divider } from '../../../shared/ui/lists/Divider';
import { MenuRow } from '../../../shared/ui/lists/MenuRow';
import { usePauseCommands } from '../usePauseCommands';
import type { MenuRowsProps } from './menuStep';
import { ScheduleMenuRows } from './ScheduleMenuRows';

export const MedicationMenu = ({ medication, onOpenStep, onClose }: MenuRowsProps) => {
  const { t } = useTranslation('medications');
  const navigation = useAppNavigation();
  const duplicate = useDuplicateMedication(medication);
  const { archiveMedication, restoreMedication } = usePauseCommands(medication, onClose);
  const isActive = medication.status === 'active';
  const isAsNeeded = medication.schedules.every(({ type }) => type === 'prn');

  const openEditor = (view: MedicationEditorView) => {
    onClose();
    navigation.navigate('MedicationEditor', { medicationId: medication.id, view });
  };

  return (
    <>
      {isActive && (
        <>
          <MenuRow
            icon={PackagePlus}
            label={t('actions.refill')}
            onPress={() => onOpenStep({ kind: 'refill' })}
          />
          <MenuRow
            icon={CirclePlus}
            label={t(isAsNeeded ? 'actions.logDose' : 'actions.logExtra')}
            onPress={() => onOpenStep({ kind: 'extraDose' })}
          />
          <Divider />
          <ScheduleMenuRows
            medication={medication}
            onChangeDose={() => openEditor('doseChange')}
            onOpenStep={onOpenStep}
            onClose={onClose}
          />
          <Divider />
        </>
      )}
      <MenuRow icon={History} label={t('actions.history')} onPress={() => openEditor('history')} />
      <MenuRow icon={Pencil} label={t('actions.edit')} onPress={() => openEditor('details')} />
      {isActive ? (
        <MenuRow icon={Archive} label={t('actions.archive')} onPress={archiveMedication} />
      ) : (
        <MenuRow
          icon={ArchiveRestore}
          label={t('actions.restore')}
          onPress={duplicate ? () => onOpenStep({ kind: 'restore', duplicate }) : restoreMedication}
        />
      )}
    </>
  );
};

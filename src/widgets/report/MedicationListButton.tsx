import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../shared/ui/controls/IconButton';
import { Sheet } from '../../shared/ui/overlays/Sheet';
import { MedicationListForm } from './MedicationListForm';

/** An app bar action that shares the current medications as a PDF. */
export const MedicationListButton = () => {
  const { t } = useTranslation('report');
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <IconButton
        icon={Share}
        color="primary"
        accessibilityLabel={t('list.open')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('list.title')} onClose={closeSheet}>
        <MedicationListForm onShared={closeSheet} />
      </Sheet>
    </>
  );
};

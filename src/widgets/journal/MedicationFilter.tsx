import { useTranslation } from 'react-i18next';

import { useMedications } from '../../features/medications/medicationHooks';
import { Chip } from '../../shared/ui/controls/Chip';
import { QueryContent } from '../../shared/ui/feedback/QueryContent';
import { Gutter } from '../../shared/ui/layout/Gutter';
import { Sheet } from '../../shared/ui/overlays/Sheet';
import { formatLinkLabel } from '../noteEditor/formatLinkLabel';
import { MedicationChoiceList } from '../noteEditor/MedicationChoiceList';

type MedicationFilterProps = {
  medicationId: string | null;
  onChange: (medicationId: string | null) => void;
  isSheetOpen: boolean;
  onSheetOpenChange: (isOpen: boolean) => void;
};

/** The chip of the selected medication, and the sheet that selects one. */
export const MedicationFilter = ({
  medicationId,
  onChange,
  isSheetOpen,
  onSheetOpenChange,
}: MedicationFilterProps) => {
  const { t } = useTranslation('journal');
  const medicationsQuery = useMedications();
  const medication = medicationsQuery.data?.find(({ id }) => id === medicationId);

  const handleSelect = (selectedId: string | null) => {
    onSheetOpenChange(false);
    onChange(selectedId);
  };

  return (
    <>
      {medicationId !== null && (
        <Gutter>
          <Chip
            label={medication ? formatLinkLabel(medication) : t('medication.deleted')}
            isSelected
            onPress={() => onSheetOpenChange(true)}
            onRemove={() => onChange(null)}
          />
        </Gutter>
      )}
      <Sheet
        isOpen={isSheetOpen}
        variant="list"
        title={t('medication.filter')}
        onClose={() => onSheetOpenChange(false)}
      >
        <QueryContent query={medicationsQuery}>
          {medications => (
            <MedicationChoiceList
              accessibilityLabel={t('medication.filter')}
              medications={medications}
              nullLabel={t('medication.all')}
              selectedId={medicationId}
              onSelect={handleSelect}
            />
          )}
        </QueryContent>
      </Sheet>
    </>
  );
};

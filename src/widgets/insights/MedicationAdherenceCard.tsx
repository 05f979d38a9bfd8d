import { sortBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getAdherencePercent, type MedicationAdherence } from '../../features/insights/adherence';
import { compareByName } from '../../features/medications/medicationQueries';
import { Button } from '../../shared/ui/controls/Button';
import { Card } from '../../shared/ui/layout/Card';
import { MedicationAdherenceRow } from './MedicationAdherenceRow';

const COLLAPSED_ROW_COUNT = 4;

type MedicationAdherenceCardProps = {
  medications: MedicationAdherence[];
};

/** Lists `medications` by ascending adherence, so that the collapsed card shows the lowest. */
export const MedicationAdherenceCard = ({ medications }: MedicationAdherenceCardProps) => {
  const { t } = useTranslation('insights');
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = sortBy([...medications].sort(compareByName), [getAdherencePercent]);
  // The button would take the place of a single hidden row.
  const isCollapsed = !isExpanded && rows.length > COLLAPSED_ROW_COUNT + 1;

  return (
    <Card title={t('byMedication.title')}>
      {(isCollapsed ? rows.slice(0, COLLAPSED_ROW_COUNT) : rows).map(medication => (
        <MedicationAdherenceRow key={medication.medicationId} medication={medication} />
      ))}
      {isCollapsed && (
        <Button
          variant="text"
          label={t('byMedication.showAll', { count: rows.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
};

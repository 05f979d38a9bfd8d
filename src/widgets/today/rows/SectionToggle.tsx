import { countBy, uniq } from 'es-toolkit';
import type { TFunction } from 'i18next';
import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';

import type { ProjectedDose } from '../../../features/doses/dose';
import { formatList } from '../../../shared/locale/formatList';
import { DOSE_STATUS_STYLES } from '../../dose/doseStatusStyles';
import type { CardRowOf, Section } from '../dayItems';
import { SummaryLine } from './SummaryLine';

const COUNTED_STATUSES = ['taken', 'skipped', 'missed', 'optional'] as const;

const getCountedStatus = ({ state, isOptional }: ProjectedDose) => {
  if (state === 'taken' || state === 'skipped') {
    return state;
  }
  return isOptional ? 'optional' : 'missed';
};

const getSummary = ({ section, doses }: CardRowOf<'sectionToggle'>, t: TFunction<'today'>) => {
  const countByStatus = countBy(doses, getCountedStatus);
  const statuses = COUNTED_STATUSES.filter(status => countByStatus[status] > 0);
  const counts = formatList(
    statuses.map(status => t(`counts.${status}`, { count: countByStatus[status] })),
  );
  const style = DOSE_STATUS_STYLES[statuses[0] ?? 'taken'];

  switch (section) {
    case 'travel':
      return { tone: 'primary', icon: Globe, title: t('travel.title') } as const;
    case 'logged':
      return { ...style, title: t('earlierToday'), detail: counts };
    case 'overdue':
      return { ...style, title: counts, detail: formatList(uniq(doses.map(dose => dose.name))) };
  }
};

type SectionToggleProps = {
  row: CardRowOf<'sectionToggle'>;
  onToggle: (section: Section, isExpanded: boolean) => void;
};

export const SectionToggle = ({ row, onToggle }: SectionToggleProps) => {
  const { t } = useTranslation('today');
  return (
    <SummaryLine
      {...getSummary(row, t)}
      isExpanded={row.isExpanded}
      onPress={() => onToggle(row.section, !row.isExpanded)}
    />
  );
};

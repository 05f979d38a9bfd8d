import Archive from 'lucide-react-native/icons/archive';
import Pill from 'lucide-react-native/icons/pill';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import type { MedicationStatus } from '../../../shared/database/enums';
import { EmptyState } from '../../../shared/ui/feedback/EmptyState';

type MedicationListEmptyStateProps = {
  status: MedicationStatus;
  isSearching: boolean;
  /** The number of search matches that have the opposite status. */
  otherMatchCount: number;
  onChangeStatus: (status: MedicationStatus) => void;
};

export const MedicationListEmptyState = ({
  status,
  isSearching,
  otherMatchCount,
  onChangeStatus,
}: MedicationListEmptyStateProps) => {
  const { t } = useTranslation('medications');

  if (!isSearching) {
    return (
      <EmptyState
        icon={status === 'active' ? Pill : Archive}
        title={t(`empty.${status}.title`)}
        text={t(`empty.${status}.text`)}
      />
    );
  }
  const otherStatus = status === 'active' ? 'archived' : 'active';
  const showOtherMatchesAction = {
    label: t('empty.search.otherStatus', {
      count: otherMatchCount,
      status: t(`statuses.${otherStatus}`),
    }),
    onPress: () => onChangeStatus(otherStatus),
  };
  return (
    <EmptyState
      icon={SearchX}
      title={t('empty.search.title')}
      text={t('empty.search.text')}
      action={otherMatchCount > 0 ? showOtherMatchesAction : undefined}
    />
  );
};

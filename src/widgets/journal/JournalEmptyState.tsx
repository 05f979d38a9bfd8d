import BookOpen from 'lucide-react-native/icons/book-open';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pill from 'lucide-react-native/icons/pill';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { isSearch, type JournalCriteria } from '../../features/journal/journalEntry';
import { useAppNavigation } from '../../shared/navigation/useAppNavigation';
import { EmptyState } from '../../shared/ui/feedback/EmptyState';

const FILTER_ICONS = { all: BookOpen, doses: Pill, readings: HeartPulse, notes: NotebookPen };

type JournalEmptyStateProps = {
  criteria: JournalCriteria;
  onResetCriteria: () => void;
};

export const JournalEmptyState = ({ criteria, onResetCriteria }: JournalEmptyStateProps) => {
  const { t } = useTranslation('journal');
  const navigation = useAppNavigation();
  const { filter } = criteria;

  if (isSearch(criteria)) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('noMatches.title')}
        text={t(criteria.searchText === '' ? 'noMatches.medicationText' : 'noMatches.searchText')}
        action={{ label: t('noMatches.action'), onPress: onResetCriteria }}
      />
    );
  }

  const handlePress = () => {
    if (filter === 'doses') {
      navigation.navigate('Tabs', { screen: 'Today' });
    } else if (filter === 'readings') {
      navigation.navigate('Measure');
    } else {
      navigation.navigate('NoteEditor');
    }
  };

  return (
    <EmptyState
      icon={FILTER_ICONS[filter]}
      title={t(`empty.${filter}.title`)}
      text={t(`empty.${filter}.text`)}
      action={{ label: t(`empty.${filter}.action`), onPress: handlePress }}
    />
  );
};

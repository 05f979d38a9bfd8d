import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { spacing } from '../../../shared/theme/tokens';
import { useAppTheme } from '../../../shared/theme/useAppTheme';
import { ADD_BUTTON_INSET, AddButton } from '../../../shared/ui/controls/AddButton';
import { SearchField } from '../../../shared/ui/fields/SearchField';

type MedicationListToolbarProps = {
  searchText: string;
  onChangeSearchText: (text: string) => void;
  onAdd: () => void;
};

/** Sits below the list, so that the add button covers no row, and stays above the keyboard. */
export const MedicationListToolbar = ({
  searchText,
  onChangeSearchText,
  onAdd,
}: MedicationListToolbarProps) => {
  const { t } = useTranslation('medications');
  const { colors } = useAppTheme();
  const tabBarHeight = useBottomTabBarHeight();
  return (
    <KeyboardStickyView
      offset={{ opened: tabBarHeight }}
      style={[styles.toolbar, { backgroundColor: colors.surface }]}
    >
      <SearchField label={t('search')} value={searchText} onChangeText={onChangeSearchText} />
      <AddButton accessibilityLabel={t('add')} onPress={onAdd} />
    </KeyboardStickyView>
  );
};

const styles = StyleSheet.create({
  toolbar: {
    justifyContent: 'center',
    minHeight: ADD_BUTTON_INSET,
    paddingLeft: spacing.md,
    paddingRight: ADD_BUTTON_INSET - spacing.xs,
  },
});

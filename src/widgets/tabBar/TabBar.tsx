import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartLine from 'lucide-react-native/icons/chart-line';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Pill from 'lucide-react-native/icons/pill';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../shared/theme/useAppTheme';
import { TabButton } from './TabButton';

const TABS = [
  { routeName: 'Today', icon: CalendarCheck },
  { routeName: 'Medications', icon: Pill },
  { routeName: 'Journal', icon: NotebookText },
  { routeName: 'Insights', icon: ChartLine },
] as const;

export const TabBar = ({ state, navigation, insets }: BottomTabBarProps) => {
  const { t } = useTranslation('today');
  const { colors } = useAppTheme();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.surfaceContainerLow,
          borderTopColor: colors.outlineVariant,
        },
      ]}
    >
      {TABS.map(({ routeName, icon }) => (
        <TabButton
          key={routeName}
          label={t(`tabs.${routeName}`)}
          icon={icon}
          isSelected={state.routes[state.index]?.name === routeName}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
});

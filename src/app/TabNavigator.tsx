import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useStore } from 'zustand';

import { InsightsScreen } from '../screens/InsightsScreen';
import { JournalScreen } from '../screens/JournalScreen';
import { MedicationsScreen } from '../screens/MedicationsScreen';
import { TodayScreen } from '../screens/TodayScreen';
import { localeStore } from '../shared/locale/locale';
import type { TabRoutes } from '../shared/navigation/routes';
import { TabBar } from '../widgets/tabBar/TabBar';
import { TabTransition } from '../widgets/tabBar/TabTransition';
import { usePreloadedTabs } from './usePreloadedTabs';

const Tab = createBottomTabNavigator<TabRoutes>();

export const TabNavigator = () => {
  // Tabs stay mounted and memoize their rows, so a locale change remounts their content.
  const localeKey = useStore(localeStore, locale => JSON.stringify(locale));
  const preloadedTabs = usePreloadedTabs();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        lazy: !preloadedTabs.includes(route.name),
      })}
      screenLayout={({ children }) => <TabTransition key={localeKey}>{children}</TabTransition>}
      tabBar={props => <TabBar {...props} />}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Medications" component={MedicationsScreen} />
      <Tab.Screen name="Journal" component={JournalScreen} />
      <Tab.Screen name="Insights" component={InsightsScreen} />
    </Tab.Navigator>
  );
};

import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useNotificationPress } from '../features/reminders/reminderHooks';
import { MeasureScreen } from '../screens/MeasureScreen';
import { MedicationEditorScreen } from '../screens/MedicationEditorScreen';
import { NoteEditorScreen } from '../screens/NoteEditorScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { ReportScreen } from '../screens/ReportScreen';
import { ResultScreen } from '../screens/ResultScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import type { StackRoutes } from '../shared/navigation/routes';
import { getNavigationTheme } from '../shared/theme/navigationTheme';
import { useAppTheme } from '../shared/theme/useAppTheme';
import { DoseReviewQueue } from '../widgets/dose/DoseReviewQueue';
import { NotificationResultToast } from '../widgets/dose/NotificationResultToast';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

type RootNavigatorProps = {
  isOnboardingComplete: boolean;
};

export const RootNavigator = ({ isOnboardingComplete }: RootNavigatorProps) => {
  const { dark: isDark } = useAppTheme();
  const navigationRef = useNavigationContainerRef<StackRoutes>();

  useNotificationPress(() => {
    if (isOnboardingComplete) {
      navigationRef.navigate('Tabs', { screen: 'Today' }, { pop: true });
    }
  });

  return (
    <NavigationContainer
      documentTitle={{ enabled: false }}
      ref={navigationRef}
      theme={getNavigationTheme(isDark)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isOnboardingComplete ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="MedicationEditor" component={MedicationEditorScreen} />
            <Stack.Screen name="Measure" component={MeasureScreen} />
            <Stack.Screen name="Result" component={ResultScreen} />
            <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
            <Stack.Screen name="Report" component={ReportScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
      <DoseReviewQueue />
      <NotificationResultToast />
    </NavigationContainer>
  );
};

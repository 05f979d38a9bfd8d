import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { pressButton, renderWithProviders } from '../../../../test/support/renderWithProviders';
import { Button } from '../controls/Button';
import { Screen } from '../layout/Screen';
import { Dialog } from './Dialog';
import { Sheet } from './Sheet';
import { UnsavedChangesDialog } from './UnsavedChangesDialog';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

beforeEach(() => jest.useFakeTimers());

describe('a dialog above a sheet', () => {
  let platformProperty;
  let backListeners = [];
  const pressBack = () => act(() => backListeners.findLast(listener => listener()));
  const getHeadings = () => screen.queryAllByRole('heading').map(heading => heading.props.children);

  const Overlays = () => {
    const [isSheetOpen, setIsSheetOpen] = useState(true);
    const [isDialogOpen, setIsDialogOpen] = useState(false);
    return (
      <Screen title="Screen">
        <Dialog isOpen={isDialogOpen} onClose={() => setIsDialogOpen(false)} title="Dialog" />
        <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title="Sheet">
          <Button label="Delete" onPress={() => setIsDialogOpen(true)} />
        </Sheet>
      </Screen>
    );
  };

  beforeEach(async () => {
    platformProperty = jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
      backListeners.push(listener);
      return { remove: () => (backListeners = backListeners.filter(other => other !== listener)) };
    });
    await renderWithProviders(<Overlays />);
    await pressButton('Delete');
  });

  afterEach(() => platformProperty.restore());

  it('hides the sheet and the screen from screen readers', () => {
    expect(getHeadings()).toEqual(['Dialog']);
  });

  it('closes only the dialog on the first Back press', async () => {
    await pressBack();
    expect(getHeadings()).toEqual(['Sheet']);
  });

  it('closes the sheet on the second Back press', async () => {
    await pressBack();
    await pressBack();
    expect(getHeadings()).toEqual(['Screen']);
  });
});

describe('unsaved changes guard', () => {
  const Stack = createNativeStackNavigator();
  const navigationRef = createNavigationContainerRef();
  const getRouteName = () => navigationRef.getCurrentRoute().name;

  const Home = () => null;
  const Editor = ({ navigation }) => {
    const guard = useUnsavedChangesGuard(true);
    const handleSave = () => {
      guard.allowLeave();
      navigation.goBack();
    };
    return (
      <Screen
        title="Editor"
        onBack={navigation.goBack}
        footer={<Button label="Save" onPress={handleSave} />}
      >
        <UnsavedChangesDialog guard={guard} />
      </Screen>
    );
  };

  beforeEach(() =>
    renderWithProviders(
      <NavigationContainer
        ref={navigationRef}
        initialState={{ routes: [{ name: 'Home' }, { name: 'Editor' }] }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Home" component={Home} />
          <Stack.Screen name="Editor" component={Editor} />
        </Stack.Navigator>
      </NavigationContainer>,
    ),
  );

  it('stays on the route after Keep editing', async () => {
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(getRouteName()).toBe('Editor');
  });

  it('leaves the route after Discard', async () => {
    await pressButton('Back');
    await pressButton('Discard');
    expect(getRouteName()).toBe('Home');
  });

  it('leaves the route without confirmation after allowLeave', async () => {
    await pressButton('Save');
    expect(getRouteName()).toBe('Home');
  });
});

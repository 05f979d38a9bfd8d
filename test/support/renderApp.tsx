import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../src/app/App';
import type { MedicationInput } from '../../src/features/medications/medicationCommands';
import { completeOnboarding } from '../../src/features/profile/onboarding';
import { updateProfile } from '../../src/features/profile/profile';
import { fakeComponents } from '../fakes/fakeComponents';
import { startTestApp, type TestAppOptions } from './startTestApp';

type RenderAppOptions = TestAppOptions & { isOnboarded?: boolean };

/** The fakes resolve in microtasks, and React Query notifies its observers on a zero timeout. */
const waitForPendingWork = async () => {
  for (let turnIndex = 0; turnIndex < 3; turnIndex++) {
    await act(() => new Promise(resolve => setTimeout(resolve, 0)));
  }
};

/** Runs `action`, such as a method of the test app, and waits until the screens reflect it. */
export const runAndRender = async <Result,>(action: () => Result | Promise<Result>) => {
  const result = await act(async () => action());
  await waitForPendingWork();
  return result;
};

/** Presses the control with the accessible `name` and waits for the result. */
export const pressControl = async (name: string | RegExp, role = 'button') => {
  await fireEvent.press(
    await screen.findByRole(role, { name, disabled: false }, { timeout: 10_000 }),
  );
  await waitForPendingWork();
};

export const typeText = async (label: string | RegExp, text: string) => {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await waitForPendingWork();
};

/** Confirms the open date or time picker with the instant `value`. */
export const confirmPicker = async (value: number) => {
  await fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(value));
  await waitForPendingWork();
};

/** Renders the whole app over the services of `startTestApp`. It opens on Today by default. */
export const renderApp = async ({ isOnboarded = true, ...options }: RenderAppOptions = {}) => {
  const app = await startTestApp({ ...options, components: fakeComponents });
  if (isOnboarded) {
    await updateProfile(app.services, { disclaimerAcceptedAt: app.clock.getNow() });
    await completeOnboarding(app.services);
  }
  // Garbage collection timers would keep the test process alive.
  app.runtime.queryClient.setQueryDefaults([], { gcTime: Infinity });
  app.runtime.queryClient.setDefaultOptions({
    ...app.runtime.queryClient.getDefaultOptions(),
    mutations: { ...app.runtime.queryClient.getDefaultOptions().mutations, gcTime: Infinity },
  });
  await render(<App runtime={app.runtime} />);
  await waitForPendingWork();
  return app;
};

/** Renders Today at 07:00 with one medication, by default Metformin daily at 08:00. */
export const renderWithMedication = async (overrides?: Partial<MedicationInput>) => {
  const app = await renderApp({ now: '07:00' });
  const medication = await runAndRender(() => app.addMedication(overrides));
  return { app, medication };
};

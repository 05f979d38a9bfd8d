import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../src/app/App';
import { startAppRuntime, type AppRuntime } from '../../src/app/appRuntime';
import type { MedicationInput } from '../../src/features/prescriptions/saveMedication';
import { completeOnboarding } from '../../src/features/profile/onboarding';
import { updateProfile } from '../../src/features/profile/profile';
import type { Services } from '../../src/shared/services/services';
import { fakeComponents } from '../fakes/fakeComponents';
import { startTestApp, type TestAppOptions } from './startTestApp';

type RenderAppOptions = TestAppOptions & { isOnboarded?: boolean };

configure({ asyncUtilTimeout: 10_000 });

/** Each turn settles the fakes' promises and one render, which can start further queries. */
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
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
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

const mountApp = async (runtime: AppRuntime) => {
  // The real timers of toasts and navigators can fire between two steps of a test, outside act.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  // Garbage collection timers would keep the test process alive.
  const { queries, mutations } = runtime.queryClient.getDefaultOptions();
  runtime.queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  await render(<App runtime={runtime} />);
  await waitForPendingWork();
};

/** Renders the whole app over the services of `startTestApp`. It opens on Today by default. */
export const renderApp = async ({ isOnboarded = true, ...options }: RenderAppOptions = {}) => {
  const app = await startTestApp({ ...options, components: fakeComponents });
  if (isOnboarded) {
    await updateProfile(app.services, { disclaimerAcceptedAt: app.clock.getNow() });
    await completeOnboarding(app.services);
  }
  await mountApp(app.runtime);
  return app;
};

/** Renders Today at 07:00 with one medication, by default Metformin daily at 08:00. */
export const renderWithMedication = async (overrides?: Partial<MedicationInput>) => {
  const app = await renderApp({ now: '07:00' });
  const medication = await runAndRender(() => app.addMedication(overrides));
  return { app, medication };
};

/** Unmounts the rendered app and starts a new runtime over `services`, as a cold start does. */
export const relaunchApp = async (services: Services) => {
  await screen.unmount();
  await mountApp(startAppRuntime(services));
};

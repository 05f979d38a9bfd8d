import { render, screen } from '@testing-library/react-native';

import { App } from '../../src/app/App';
import { startAppRuntime } from '../../src/app/appRuntime';
import type { Services } from '../../src/shared/services/services';
import { runAndRender } from './renderApp';

/** Unmounts the rendered app and starts a new runtime over `services`, as a cold start does. */
export const relaunchApp = async (services: Services) => {
  await screen.unmount();
  const runtime = startAppRuntime(services);
  // Garbage collection timers would keep the test process alive.
  runtime.queryClient.setQueryDefaults([], { gcTime: Infinity });
  await render(<App runtime={runtime} />);
  await runAndRender(() => {});
};

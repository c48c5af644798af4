import { act, renderRouter } from 'expo-router/testing-library';
import { toast } from 'sonner-native';

import { ServicesProvider } from '../src/services/ServicesProvider';
import { createFakeServices } from './fakes/createFakeServices';

/** Renders the whole app at `initialUrl`, with fake timers, and flushes the service calls that it makes on mount. */
export async function renderApp(initialUrl: string, services = createFakeServices()) {
  // Toasts are module state, which outlives a render.
  toast.dismiss();
  renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return services;
}

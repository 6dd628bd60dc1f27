import { createNavigationContainerRef } from '@react-navigation/native';
import { act, render, waitFor } from '@testing-library/react-native';
import type { AxiosAdapter } from 'axios';
import type { ReactElement } from 'react';
import type { Metrics } from 'react-native-safe-area-context';

import { App } from '@/App';
import type { RootStackParamList, ScreenTarget } from '@/navigation/types';
import type { PlatformServices } from '@/platform';
import { AppProviders } from '@/providers/AppProviders';

import type { DeviceState } from '../dev/fakes/FakeDevice';
import { openScreen } from '../dev/openScreen';
import { createTestServices } from './testServices';

const PHONE_METRICS: Metrics = {
  frame: { height: 844, width: 390, x: 0, y: 0 },
  insets: { bottom: 34, left: 0, right: 0, top: 47 },
};

interface RenderOptions {
  /** Answers the app's requests: the in-memory API, or createStubApi. */
  adapter: AxiosAdapter;
  device?: Partial<DeviceState>;
  /** Replaces individual fakes. */
  services?: Partial<PlatformServices>;
  /** The session token in the keychain. Null starts signed out. */
  token?: null | string;
}

async function createDependencies({
  adapter,
  device,
  services,
  token = 'test-token',
}: RenderOptions) {
  const defaults = createTestServices(device);
  const fakes = {
    ...defaults,
    services: { ...defaults.services, ...services },
  };
  if (token !== null) {
    await fakes.services.tokenStorage.writeToken(token);
  }
  const dependencies = {
    connection: { adapter, baseUrl: 'https://api.crewpin.test' },
    initialMetrics: PHONE_METRICS,
    services: fakes.services,
  };
  return { dependencies, fakes };
}

/** Renders the whole app, waits for its navigator, and opens `screen`. Returns the fakes. */
export async function renderApp(
  options: RenderOptions & { screen?: ScreenTarget },
) {
  const { dependencies, fakes } = await createDependencies(options);
  const navigationRef = createNavigationContainerRef<RootStackParamList>();
  render(<App {...dependencies} navigationRef={navigationRef} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  const { screen } = options;
  if (screen) {
    act(() => openScreen(navigationRef, ...screen));
  }
  return { ...fakes, navigationRef };
}

/** Renders one element under the app's providers, without a navigator. Returns the fakes. */
export async function renderWithProviders(
  element: ReactElement,
  options: RenderOptions,
) {
  const { dependencies, fakes } = await createDependencies(options);
  const view = render(<AppProviders {...dependencies}>{element}</AppProviders>);
  await waitFor(() =>
    expect(view.queryByLabelText('Loading Crewpin')).toBeNull(),
  );
  return fakes;
}

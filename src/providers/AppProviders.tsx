import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, type Metrics } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ThemeProvider } from '@/assets/theme';
import { ToastHost } from '@/components';
import type { ApiConnection } from '@/data/client';
import { useThemePreference } from '@/hooks/session';
import { PlatformServicesContext, type PlatformServices } from '@/platform';
import { LaunchScreen } from '@/screens/Launch/LaunchScreen';
import { createAppStore, useAppSelector } from '@/store';

import { SessionQueryProvider } from './SessionQueryProvider';
import { useAppLifecycle } from './useAppLifecycle';

export interface AppDependencies {
  connection: ApiConnection;
  /** Insets known before the first layout, which spare the first frame a blank. */
  initialMetrics?: Metrics | null;
  services: PlatformServices;
}

function SessionProviders({ children }: { children: ReactNode }): ReactElement {
  const [themePreference] = useThemePreference();
  const isRestoring = useAppSelector(
    (state) => state.session.status === 'restoring',
  );
  return (
    <ThemeProvider preference={themePreference}>
      {isRestoring ? (
        <LaunchScreen />
      ) : (
        <SessionQueryProvider>{children}</SessionQueryProvider>
      )}
      <ToastHost />
    </ThemeProvider>
  );
}

export function AppProviders({
  children,
  connection,
  initialMetrics,
  services,
}: AppDependencies & { children: ReactNode }): ReactElement {
  const [store] = useState(() => createAppStore(services, connection));
  useAppLifecycle(store, services);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialMetrics}>
        <PlatformServicesContext value={services}>
          <StoreProvider store={store}>
            <SessionProviders>{children}</SessionProviders>
          </StoreProvider>
        </PlatformServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

import type { ReactElement } from 'react';

import { RootNavigator } from '@/navigation/RootNavigator';
import type { RootNavigationRef } from '@/navigation/types';
import { AppProviders, type AppDependencies } from '@/providers/AppProviders';

export interface AppProps extends AppDependencies {
  navigationRef?: RootNavigationRef;
}

export function App({
  navigationRef,
  ...dependencies
}: AppProps): ReactElement {
  return (
    <AppProviders {...dependencies}>
      <RootNavigator navigationRef={navigationRef} />
    </AppProviders>
  );
}

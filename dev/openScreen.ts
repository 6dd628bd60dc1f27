import { CommonActions } from '@react-navigation/native';

import type { RootNavigationRef, ScreenTarget } from '@/navigation/types';

/** Navigates to a stack screen or a tab, as a link to it would. */
export function openScreen(
  navigationRef: RootNavigationRef,
  ...[name, params]: ScreenTarget
): void {
  const isStackScreen = navigationRef.getRootState()?.routeNames.includes(name);
  navigationRef.dispatch(
    isStackScreen
      ? CommonActions.navigate(name, params)
      : CommonActions.navigate('Tabs', { params, screen: name }, { pop: true }),
  );
}

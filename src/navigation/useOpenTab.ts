import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { TabName, TabParamList } from './types';

type OpenTab = <Name extends TabName>(
  name: Name,
  params?: TabParamList[Name],
) => void;

/** Returns to the tab bar from any screen, and selects a tab. */
export function useOpenTab(): OpenTab {
  const navigation = useNavigation();
  return useCallback<OpenTab>(
    (name, params) =>
      navigation.dispatch(
        CommonActions.navigate('Tabs', { params, screen: name }, { pop: true }),
      ),
    [navigation],
  );
}

import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/assets/theme';

/** Spins only for a pull by the user, not for a background refetch. */
export function useRefreshControl(
  onRefresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();

  const [isRefreshing, setIsRefreshing] = useState(false);

  return (
    onRefresh && (
      <RefreshControl
        colors={[colors.accent]}
        onRefresh={() => {
          setIsRefreshing(true);
          void onRefresh().finally(() => setIsRefreshing(false));
        }}
        progressBackgroundColor={colors.surfaceRaised}
        refreshing={isRefreshing}
        tintColor={colors.accent}
      />
    )
  );
}

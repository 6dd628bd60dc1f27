import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useTheme } from '@/assets/theme';

/** Colors the navigators' own views, which show during transitions. */
export function useNavigationTheme(): Theme {
  const { colors, scheme } = useTheme();
  return useMemo(
    () => ({
      colors: {
        background: colors.canvas,
        border: colors.outline,
        card: colors.surface,
        notification: colors.negative,
        primary: colors.accent,
        text: colors.foreground,
      },
      dark: scheme === 'dark',
      fonts: DefaultTheme.fonts,
    }),
    [colors, scheme],
  );
}

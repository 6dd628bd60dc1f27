import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { colorsByScheme, type ColorScheme, type ThemeColors } from './colors';

export type Theme = { colors: ThemeColors; scheme: ColorScheme };

export type ThemePreference = 'system' | ColorScheme;

type Props = { children: ReactNode; preference: ThemePreference };

const themes: Record<ColorScheme, Theme> = {
  dark: { colors: colorsByScheme.dark, scheme: 'dark' },
  light: { colors: colorsByScheme.light, scheme: 'light' },
};

const ThemeContext = createContext(themes.dark);

export function ThemeProvider({ children, preference }: Props): ReactElement {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = preference === 'system' ? systemScheme : preference;

  return (
    <ThemeContext value={themes[scheme]}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

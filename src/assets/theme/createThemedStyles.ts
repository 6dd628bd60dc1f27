import { StyleSheet } from 'react-native';

import { colorsByScheme, type ThemeColors } from './colors';
import { useTheme } from './ThemeProvider';

/** Builds one style sheet for each color scheme, and returns a hook that selects the active one. */
export function createThemedStyles<
  TStyles extends StyleSheet.NamedStyles<TStyles>,
>(buildStyles: (colors: ThemeColors) => TStyles): () => TStyles {
  const stylesByScheme = {
    dark: StyleSheet.create(buildStyles(colorsByScheme.dark)),
    light: StyleSheet.create(buildStyles(colorsByScheme.light)),
  };

  return function useThemedStyles(): TStyles {
    return stylesByScheme[useTheme().scheme];
  };
}

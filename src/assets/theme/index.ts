export * from './colors';
export * from './createThemedStyles';
export * from './metrics';
export * from './ThemeProvider';
export * from './typography';
export * from './useIsLargeText';

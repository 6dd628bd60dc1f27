export type ColorScheme = 'dark' | 'light';

export type StatusTone =
  'accent' | 'caution' | 'muted' | 'negative' | 'positive';

export type Tone = 'default' | 'onAction' | StatusTone;

const darkColors = {
  accent: '#93A7F7',
  actionFill: '#4B67DB',
  canvas: '#1A1A2E',
  caution: '#F6D466',
  chartPrimary: '#93A7F7',
  chartSecondary: '#F5A35C',
  destructiveFill: '#C62F4B',
  foreground: '#FFFFFF',
  foregroundMuted: '#B0BEC5',
  inputFill: '#181D35',
  negative: '#FF8597',
  onAction: '#FFFFFF',
  outline: '#2C3E50',
  positive: '#5CE27F',
  scrim: '#080814B3',
  surface: '#16213E',
  surfaceRaised: '#1F2C50',
};

export type ThemeColors = typeof darkColors;

const lightColors: ThemeColors = {
  accent: '#2F49B8',
  actionFill: '#0F3460',
  canvas: '#F9F7FF',
  caution: '#805400',
  chartPrimary: '#2F49B8',
  chartSecondary: '#B45309',
  destructiveFill: '#B3213C',
  foreground: '#141938',
  foregroundMuted: '#566377',
  inputFill: '#FFFFFF',
  negative: '#B3213C',
  onAction: '#FFFFFF',
  outline: '#E0E0E0',
  positive: '#17692F',
  scrim: '#14193873',
  surface: '#FFFFFF',
  surfaceRaised: '#EEF0FB',
};

export const colorsByScheme: Record<ColorScheme, ThemeColors> = {
  dark: darkColors,
  light: lightColors,
};

/** The logo's background in both schemes. */
export const brandColor = '#4B67DB';

/** Fills under white initials, in both schemes. */
export const avatarColors = [
  '#1B7F74',
  '#8A4FC7',
  '#4B67DB',
  '#B4502A',
  '#B83D78',
  '#1F74A8',
  '#5F7722',
  '#946116',
] as const;

const TINT_OPACITY = 0.14;

/** Returns the background of a chip whose text has the given `tone`. */
export function getTintColor(colors: ThemeColors, tone: Tone): string {
  return applyOpacity(getToneColor(colors, tone), TINT_OPACITY);
}

export function getToneColor(colors: ThemeColors, tone: Tone): string {
  if (tone === 'default') {
    return colors.foreground;
  }
  return tone === 'muted' ? colors.foregroundMuted : colors[tone];
}

/** Appends `opacity` (0 to 1) to a `#RRGGBB` color. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export const spacing = {
  lg: 16,
  md: 12,
  none: 0,
  sm: 8,
  xl: 24,
  xs: 4,
} as const;

export type Spacing = keyof typeof spacing;

export const radius = { card: 16, control: 12, full: 999 } as const;

export const sizes = { button: 52, touchTarget: 44 } as const;

export const durationMs = { fast: 150, normal: 220, slow: 300 } as const;

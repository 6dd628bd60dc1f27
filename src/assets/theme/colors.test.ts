import {
  avatarColors,
  colorsByScheme,
  getTintColor,
  getToneColor,
} from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const STATUS_TONES = ['accent', 'caution', 'negative', 'positive'] as const;

function readChannel(color: string, index: number) {
  return Number.parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
}

/** WCAG 2 relative luminance of `color` (`#RRGGBB` or `#RRGGBBAA`) over `backdrop`. */
function computeLuminance(color: string, backdrop = color) {
  const alpha = color.length === 9 ? readChannel(color, 3) : 1;
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value =
      alpha * readChannel(color, index) +
      (1 - alpha) * readChannel(backdrop, index);
    return (
      sum +
      weight *
        (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function computeContrast(text: string, background: string, backdrop?: string) {
  const luminances = [
    computeLuminance(text),
    computeLuminance(background, backdrop),
  ];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['dark', 'light'] as const)('%s scheme', (scheme) => {
  const colors = colorsByScheme[scheme];

  test.each([...STATUS_TONES, 'default', 'muted'] as const)(
    '%s text reaches 4.5:1 on every surface',
    (tone) => {
      for (const surface of [
        colors.canvas,
        colors.surface,
        colors.surfaceRaised,
        colors.inputFill,
      ]) {
        expect(
          computeContrast(getToneColor(colors, tone), surface),
        ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
      }
    },
  );

  test.each(STATUS_TONES)('%s text reaches 4.5:1 on its tint', (tone) => {
    for (const backdrop of [colors.canvas, colors.surface]) {
      expect(
        computeContrast(colors[tone], getTintColor(colors, tone), backdrop),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    }
  });

  test('onAction text reaches 4.5:1 on every fill', () => {
    for (const fill of [
      colors.actionFill,
      colors.destructiveFill,
      ...avatarColors,
    ]) {
      expect(computeContrast(colors.onAction, fill)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    }
  });

  test('chart series reach 4.5:1 on a card', () => {
    for (const series of [colors.chartPrimary, colors.chartSecondary]) {
      expect(computeContrast(series, colors.surface)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    }
  });
});

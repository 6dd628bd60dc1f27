import { DISPLAY_LOCALE } from './dates';

export const MINUS_SIGN = '−';

/** Stands for a figure that does not exist, such as the score of a member without history. */
export const MISSING_VALUE = '—';

const numberFormat = new Intl.NumberFormat(DISPLAY_LOCALE, {
  maximumFractionDigits: 1,
});

/** Formats "1,450" or "62.5", with at most one decimal. */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Formats "1 shift" or "3 shifts". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Formats "240 m" below a kilometer, and "6.2 km" from there. */
export function formatDistance(meters: number): string {
  const wholeMeters = Math.round(meters);
  return wholeMeters < 1000
    ? `${formatNumber(wholeMeters)} m`
    : `${formatNumber(wholeMeters / 1000)} km`;
}

/** Formats "Theo and Ines", or "Theo, Ines and 2 more" above `maxCount` items. */
export function formatList(items: readonly string[], maxCount = 3): string {
  const parts =
    items.length > maxCount
      ? [
          ...items.slice(0, maxCount - 1),
          `${formatNumber(items.length - maxCount + 1)} more`,
        ]
      : items;
  const last = parts.at(-1) ?? '';
  return parts.length > 1
    ? `${parts.slice(0, -1).join(', ')} and ${last}`
    : last;
}

/** Joins the non-empty `parts` with " · ". */
export function joinDetails(
  ...parts: (false | null | string | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

export function getFirstName(name: string): string {
  return splitWords(name)[0] ?? '';
}

/** Returns the first letters of the first and the last word, in upper case. */
export function getInitials(name: string): string {
  const words = splitWords(name);
  const outerWords = words.filter(
    (_, index) => index === 0 || index === words.length - 1,
  );
  return outerWords
    .map(([firstCodePoint]) => firstCodePoint)
    .join('')
    .toUpperCase();
}

/** Tests whether `text` contains every word of `searchText`, ignoring case and accents. */
export function matchesSearch(text: string, searchText: string): boolean {
  const normalizedText = normalizeForSearch(text);
  return splitWords(normalizeForSearch(searchText)).every((word) =>
    normalizedText.includes(word),
  );
}

function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replaceAll(/[\u0300-\u036F]/g, '')
    .toLowerCase();
}

function splitWords(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

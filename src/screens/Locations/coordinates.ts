import type { Coordinates } from '@/platform';
import { MINUS_SIGN } from '@/utils';

const DECIMAL = String.raw`([+-]?\d{1,3}(?:\.\d+)?)`;

/** In order of precedence: a place's own position comes before the center of the map. */
const LINK_PATTERNS = [
  new RegExp(`!3d${DECIMAL}!4d${DECIMAL}`),
  new RegExp(`[?&]mlat=${DECIMAL}&mlon=${DECIMAL}`),
  new RegExp(
    String.raw`[?&](?:coordinate|daddr|destination|q|query)=${DECIMAL},[\s+]*${DECIMAL}`,
  ),
  new RegExp(String.raw`/(?:place|search)/${DECIMAL},[\s+]*${DECIMAL}`),
  new RegExp(`(?:^geo:|/@|[?&]ll=)${DECIMAL},${DECIMAL}`),
];

const DECIMAL_PAIR_PATTERN = new RegExp(
  String.raw`^${DECIMAL}°?\s*[\s,;]\s*${DECIMAL}°?$`,
);

/** Degrees, then optional minutes and seconds. */
const ANGLE = String.raw`\d[\d.\s°º'"’”′″]*`;
const HEMISPHERE_PATTERNS = [
  new RegExp(String.raw`^(${ANGLE}[NS])[\s,;]*(${ANGLE}[EW])$`),
  new RegExp(String.raw`^([NS]\s*${ANGLE})[,;]?\s*([EW]\s*${ANGLE})$`),
];

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}

export function isLink(text: string): boolean {
  return /(?:^geo:|https?:\/\/)/.test(text.trim());
}

/**
 * Parses what map apps copy: decimal degrees with a sign or a hemisphere, degrees with minutes and
 * seconds, or a link that contains coordinates. Returns null for other text.
 */
export function parseCoordinates(text: string): Coordinates | null {
  const [lat, lng] = isLink(text)
    ? parseLink(text.trim())
    : parsePair(normalizePair(text));
  if (lat === undefined || lng === undefined) {
    return null;
  }
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

function parseLink(link: string): number[] {
  const decodedLink = link.replaceAll(/%2C/gi, ',').replaceAll('%20', ' ');
  return findGroups(decodedLink, LINK_PATTERNS).map(Number);
}

function parsePair(pair: string): number[] {
  const decimals = findGroups(pair, [DECIMAL_PAIR_PATTERN]);
  return decimals.length > 0
    ? decimals.map(Number)
    : findGroups(pair, HEMISPHERE_PATTERNS).map((angle) => parseAngle(angle));
}

function normalizePair(text: string): string {
  const pair = text
    .replaceAll(/[()]/g, '')
    .replaceAll(MINUS_SIGN, '-')
    .trim()
    .toUpperCase();
  // Without any decimal point, a comma between digits is a decimal comma.
  return pair.includes('.') ? pair : pair.replaceAll(/(\d),(\d)/g, '$1.$2');
}

/** Returns NaN for an invalid angle. */
function parseAngle(angle: string): number {
  const parts = (angle.match(/[\d.]+/g) ?? []).map(Number);
  const [degrees = Number.NaN, minutes = 0, seconds = 0] = parts;
  if (parts.length > 3 || minutes >= 60 || seconds > 60) {
    return Number.NaN;
  }
  return (
    (/[SW]/.test(angle) ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600)
  );
}

function findGroups(text: string, patterns: RegExp[]): string[] {
  return (
    patterns
      .map((pattern) => pattern.exec(text))
      .find(Boolean)
      ?.slice(1) ?? []
  );
}

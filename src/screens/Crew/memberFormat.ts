import type { Tone } from '@/assets/theme';
import { formatCount, formatMoney, type CurrencyFormat } from '@/utils';

export function formatHourlyRate(
  hourlyRateMinor: number,
  currencyFormat: CurrencyFormat,
): string {
  return `${formatMoney(hourlyRateMinor, currencyFormat)}/h`;
}

export function formatLocationScope(locationIds: null | string[]): string {
  return locationIds === null
    ? 'All locations'
    : formatCount(locationIds.length, 'location');
}

export function getReliabilityTone(score: null | number): Tone {
  if (score === null) {
    return 'muted';
  }
  if (score >= 90) {
    return 'positive';
  }
  return score >= 75 ? 'caution' : 'negative';
}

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

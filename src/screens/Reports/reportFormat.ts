import { formatMoney, joinDetails, type CurrencyFormat } from '@/utils';

import type { Amounts } from './chartModel';

/** Formats "$1,900 − $470 labor", followed by any scheduled labor. */
export function formatAmounts(
  amounts: Amounts,
  currencyFormat: CurrencyFormat,
): string {
  const { laborMinor, revenueMinor, scheduledLaborMinor } = amounts;
  return joinDetails(
    `${formatMoney(revenueMinor, currencyFormat)} − ${formatMoney(laborMinor, currencyFormat)} labor`,
    scheduledLaborMinor > 0 &&
      `${formatMoney(scheduledLaborMinor, currencyFormat)} scheduled`,
  );
}

/** Formats "Profit $1,430" or "Loss $120". */
export function formatResult(
  profitMinor: number,
  currencyFormat: CurrencyFormat,
): string {
  return `${profitMinor < 0 ? 'Loss' : 'Profit'} ${formatMoney(Math.abs(profitMinor), currencyFormat)}`;
}

export function hasAmounts({
  laborMinor,
  revenueMinor,
  scheduledLaborMinor,
}: Amounts): boolean {
  return laborMinor + revenueMinor + scheduledLaborMinor > 0;
}

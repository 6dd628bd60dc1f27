import { z } from 'zod';

import { DISPLAY_LOCALE } from './dates';
import { formatNumber, MINUS_SIGN } from './text';

/** An ISO 4217 code and its number of minor-unit digits. A membership has both fields. */
export type CurrencyFormat = { currency: string; currencyDigits: number };

type FormatOptions = {
  /** Keeps a zero fraction, as in "$1,450.00", so that a column of amounts lines up. */
  exact?: boolean;
};

const symbolsByCurrency = new Map<string, string>();

/** Returns the prefix of an amount: "$", "€", or the code and a space where there is no symbol. */
export function getCurrencySymbol(currency: string): string {
  let symbol = symbolsByCurrency.get(currency);
  if (symbol === undefined) {
    const zeroAmount = new Intl.NumberFormat(DISPLAY_LOCALE, {
      currency,
      style: 'currency',
    }).format(0);
    symbol = zeroAmount.slice(0, zeroAmount.indexOf('0'));
    symbolsByCurrency.set(currency, symbol);
  }
  return symbol;
}

/** Formats integer minor units as "$1,450", "$22.50" or "−$120". */
export function formatMoney(
  amountMinor: number,
  { currency, currencyDigits }: CurrencyFormat,
  { exact = false }: FormatOptions = {},
): string {
  const { fraction, whole } = splitAmount(
    Math.abs(amountMinor),
    currencyDigits,
  );
  const showsFraction = exact ? currencyDigits > 0 : Number(fraction) > 0;
  const sign = amountMinor < 0 ? MINUS_SIGN : '';
  return `${sign}${getCurrencySymbol(currency)}${formatNumber(whole)}${showsFraction ? `.${fraction}` : ''}`;
}

/** Formats integer minor units per hour as "$22.50/h". */
export function formatHourlyRate(
  hourlyRateMinor: number,
  currencyFormat: CurrencyFormat,
): string {
  return `${formatMoney(hourlyRateMinor, currencyFormat)}/h`;
}

/** Formats a rounded axis label: "$500", "$2.5k" or "−$1M". */
export function formatCompactMoney(
  amountMinor: number,
  { currency, currencyDigits }: CurrencyFormat,
): string {
  const { whole } = splitAmount(Math.abs(amountMinor), currencyDigits);
  const prefix =
    (amountMinor < 0 ? MINUS_SIGN : '') + getCurrencySymbol(currency);
  if (whole >= 1_000_000) {
    return `${prefix}${formatNumber(whole / 1_000_000)}M`;
  }
  return whole >= 1000
    ? `${prefix}${formatNumber(whole / 1000)}k`
    : prefix + formatNumber(whole);
}

/** Formats minor units as the initial text of a money field: "1450" or "22.50". */
export function formatMoneyInput(
  amountMinor: number,
  currencyDigits: number,
): string {
  const { fraction, whole } = splitAmount(amountMinor, currencyDigits);
  return Number(fraction) > 0 ? `${String(whole)}.${fraction}` : String(whole);
}

/**
 * Parses a non-negative amount in major units into minor units, or returns null.
 * The decimal separator is "." or ",", since the keypad shows the one of the phone's region.
 * Commas group thousands only where they cannot be a decimal separator.
 */
export function parseMoney(
  text: string,
  currencyDigits: number,
): null | number {
  const amount = text.trim();
  const isGrouped =
    /^[1-9]\d{0,2}(?:,\d{3})+(?:\.\d*)?$/.test(amount) &&
    (currencyDigits < 3 || amount.includes('.'));
  const match = /^(\d*)(?:[,.](\d*))?$/.exec(
    isGrouped ? amount.replaceAll(',', '') : amount,
  );
  const [, whole = '', fraction = ''] = match ?? [];
  if (whole + fraction === '' || fraction.length > currencyDigits) {
    return null;
  }
  const amountMinor = Number(whole + fraction.padEnd(currencyDigits, '0'));
  return Number.isSafeInteger(amountMinor) ? amountMinor : null;
}

/** Builds the schema of a money field: text in major units in, integer minor units out. */
export function buildMoneySchema(
  currencyDigits: number,
): z.ZodType<number, string> {
  const example =
    currencyDigits === 0 ? '25' : `25.${'5'.padEnd(currencyDigits, '0')}`;
  return z
    .string()
    .transform((text) => parseMoney(text, currencyDigits))
    .pipe(z.number(`Enter an amount, such as ${example}.`));
}

function splitAmount(
  amountMinor: number,
  currencyDigits: number,
): { fraction: string; whole: number } {
  const digits = String(amountMinor).padStart(currencyDigits + 1, '0');
  const pointIndex = digits.length - currencyDigits;
  return {
    fraction: digits.slice(pointIndex),
    whole: Number(digits.slice(0, pointIndex)),
  };
}

import {
  buildMoneySchema,
  formatCompactMoney,
  formatMoney,
  formatMoneyInput,
  parseMoney,
} from './money';

const USD = { currency: 'USD', currencyDigits: 2 };
const JPY = { currency: 'JPY', currencyDigits: 0 };
const KWD = { currency: 'KWD', currencyDigits: 3 };

test.each([
  [145_000, USD, '$1,450'],
  [2250, USD, '$22.50'],
  [5, USD, '$0.05'],
  [-12_000, USD, '−$120'],
  [1450, JPY, '¥1,450'],
  [1005, KWD, 'KWD\u00A01.005'],
  [Number.MAX_SAFE_INTEGER, USD, '$90,071,992,547,409.91'],
])('formatMoney formats %i in %j as %s', (amountMinor, format, expected) => {
  expect(formatMoney(amountMinor, format)).toBe(expected);
});

test('exact formatMoney keeps a zero fraction where the currency has one', () => {
  expect(formatMoney(145_000, USD, { exact: true })).toBe('$1,450.00');
  expect(formatMoney(1450, JPY, { exact: true })).toBe('¥1,450');
});

test.each([
  [50_000, '$500'],
  [250_000, '$2.5k'],
  [-100_000_000, '−$1M'],
])('formatCompactMoney formats %i as %s', (amountMinor, expected) => {
  expect(formatCompactMoney(amountMinor, USD)).toBe(expected);
});

test.each([
  ['19.99', 2, 1999],
  ['1.1', 2, 110],
  [' 22 ', 2, 2200],
  ['.5', 2, 50],
  ['22,5', 2, 2250],
  ['1,450', 2, 145_000],
  ['1,450.25', 2, 145_025],
  ['1,450', 0, 1450],
  ['1,450', 3, 1450],
])('parseMoney reads "%s" with %i digits as %i', (text, digits, expected) => {
  expect(parseMoney(text, digits)).toBe(expected);
});

test.each(['', '.', '-5', '1.234', '1e3', '1.2.3', '12 50', '9'.repeat(16)])(
  'parseMoney rejects "%s"',
  (text) => {
    expect(parseMoney(text, 2)).toBeNull();
  },
);

test.each([0, 2, 3])(
  'parseMoney inverts formatMoneyInput with %i digits',
  (digits) => {
    for (const amountMinor of [0, 1, 99, 100, 1005, 145_000, 2_147_483_647]) {
      expect(parseMoney(formatMoneyInput(amountMinor, digits), digits)).toBe(
        amountMinor,
      );
    }
  },
);

test('buildMoneySchema outputs minor units', () => {
  expect(buildMoneySchema(2).parse('22.50')).toBe(2250);
});

test('buildMoneySchema reports invalid text with an example', () => {
  expect(buildMoneySchema(2).safeParse('abc').error?.issues[0]?.message).toBe(
    'Enter an amount, such as 25.50.',
  );
});

import { assert, constantFrom, integer, property } from 'fast-check';

import { formatAmount, formatAmountInput, parseAmount } from './money';

const STUDIOS = {
  EUR: { currency: 'EUR', currencyDigits: 2 },
  JPY: { currency: 'JPY', currencyDigits: 0 },
  KWD: { currency: 'KWD', currencyDigits: 3 },
};

test.each([
  ['EUR', 124000, '€1,240.00'],
  ['JPY', 3000, '¥3,000'],
  ['KWD', 2550, 'KWD\u00a02.550'],
])('%s %i is formatted as %s', (currency, amountMinor, expected) => {
  expect(formatAmount(amountMinor, STUDIOS[currency])).toBe(expected);
});

test.each([
  ['EUR', '25.50', 2550],
  ['EUR', '25,50', 2550],
  ['EUR', '25,5', 2550],
  ['EUR', '25.', 2500],
  ['EUR', ' € 25 ', 2500],
  ['EUR', '25,50 eur', 2550],
  ['EUR', '19.99', 1999],
  ['EUR', '1,250.50', 125050],
  ['EUR', '1.250,50', 125050],
  ['EUR', '1\u202f250,50', 125050],
  ['EUR', '1', 100],
  ['EUR', '10,000.00', 1000000],
  ['JPY', '3000', 3000],
  ['JPY', '3,000', 3000],
  ['JPY', '3.000', 3000],
  ['JPY', '￥３０００', 3000],
  ['JPY', '25.00', 25],
  ['KWD', '2.555', 2555],
  ['KWD', '25,5', 25500],
  ['KWD', '٢٥٫٥', 25500],
  ['KWD', '1,250.500', 1250500],
])('%s "%s" is %i', (currency, text, amountMinor) => {
  expect(parseAmount(text, STUDIOS[currency])).toEqual({ amountMinor });
});

test.each([
  ['EUR', ' ', 'Enter an amount.'],
  ['EUR', '1,250', '“1,250” could mean two amounts. Type 1250 or 1.25.'],
  ['EUR', '1.250', '“1.250” could mean two amounts. Type 1250 or 1.25.'],
  ['KWD', '1,250', '“1,250” could mean two amounts. Type 1250 or 1.250.'],
  ['EUR', '25.5055', 'An amount in EUR has at most 2 decimals.'],
  ['JPY', '25,50', 'An amount in JPY has no decimals.'],
  ['EUR', '0.99', 'Enter an amount from €1.00 to €10,000.00.'],
  ['EUR', '10000.01', 'Enter an amount from €1.00 to €10,000.00.'],
  ['JPY', '10001', 'Enter an amount from ¥1 to ¥10,000.'],
  ['EUR', '25 50', 'Enter a number, such as 25.00.'],
  ['EUR', '-25', 'Enter a number, such as 25.00.'],
  ['EUR', '1e3', 'Enter a number, such as 25.00.'],
  ['EUR', '$25', 'Enter a number, such as 25.00.'],
  ['EUR', '25€50', 'Enter a number, such as 25.00.'],
])('%s "%s" is refused with its cause', (currency, text, error) => {
  expect(parseAmount(text, STUDIOS[currency])).toEqual({ error });
});

test.each(Object.values(STUDIOS))('every formatted $currency amount parses back to itself', (studio) => {
  const unit = 10 ** studio.currencyDigits;
  const amounts = integer({ min: unit, max: 10_000 * unit });
  assert(
    property(amounts, constantFrom(formatAmount, formatAmountInput), (amountMinor, formatText) => {
      expect(parseAmount(formatText(amountMinor, studio), studio)).toEqual({ amountMinor });
    }),
  );
});

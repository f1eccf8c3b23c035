/**
 * An amount is an integer in its currency's minor unit: 2550 is EUR 25.50, JPY 2,550 or KWD 2.550.
 * Each function takes the studio's `{currency, currencyDigits}`.
 */

const MIN_AMOUNT_MAJOR = 1;
const MAX_AMOUNT_MAJOR = 10_000;

// A whole part, with or without thousands separators, and a fraction: "1,250.50", then "1.250,50".
const AMOUNT_PATTERNS = [
  /^([1-9]\d{0,2}(?:[, '’]\d{3})+|\d*)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:[. '’]\d{3})+|\d*)(?:,(\d*))?$/,
];
const SINGLE_GROUP_PATTERN = /^([1-9]\d{0,2})([.,])(\d{3})$/;

const formatters = new Map();

// English on every phone, like the server's messages, so that staff and customer read the same amount.
function getFormatter({ currency, currencyDigits }) {
  if (!formatters.has(currency)) {
    const digits = { minimumFractionDigits: currencyDigits, maximumFractionDigits: currencyDigits };
    formatters.set(currency, new Intl.NumberFormat('en', { style: 'currency', currency, ...digits }));
  }
  return formatters.get(currency);
}

/** "€25.50", "¥2,550" or "KWD 2.550". */
export function formatAmount(amountMinor, studio) {
  return getFormatter(studio).format(amountMinor / 10 ** studio.currencyDigits);
}

/** "25.50": the text of an amount field. */
export function formatAmountInput(amountMinor, { currencyDigits }) {
  return (amountMinor / 10 ** currencyDigits).toFixed(currencyDigits);
}

export function getCurrencySymbol(studio) {
  return formatAmount(0, studio).replace(/[\d.\s]/g, '');
}

/** "€1.00 to €10,000.00". */
export function formatAmountRange(studio) {
  return [MIN_AMOUNT_MAJOR, MAX_AMOUNT_MAJOR].map((limit) => getFormatter(studio).format(limit)).join(' to ');
}

/** Drops the studio's currency, and converts full-width and Arabic keypads' characters to ASCII. */
function normalizeInput(text, studio) {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(studio.currency, ' ')
    .replace(getCurrencySymbol(studio), ' ')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => digit.charCodeAt(0) % 16)
    .replace('\u066b', '.')
    .trim();
}

/** "1,250" is a thousand to some people and a fraction to others. "1.250" is the usual form of a dinar amount. */
function findAmbiguity(input, { currencyDigits }) {
  const [, whole, separator, group] = input.match(SINGLE_GROUP_PATTERN) ?? [];
  if (!group || currencyDigits === 0 || (currencyDigits === 3 && separator === '.')) return null;
  return `“${input}” could mean two amounts. Type ${whole}${group} or ${whole}.${group.slice(0, currencyDigits)}.`;
}

/** Returns `{amountMinor}`, or `{error}` in the user's words. It never rounds or guesses. */
export function parseAmount(text, studio) {
  const { currency, currencyDigits } = studio;
  const input = normalizeInput(text, studio);
  if (!input) return { error: 'Enter an amount.' };
  const ambiguity = findAmbiguity(input, studio);
  if (ambiguity) return { error: ambiguity };

  // Without a minor unit, "3.000" can only be three thousand.
  const number = currencyDigits === 0 ? input.replace(SINGLE_GROUP_PATTERN, '$1$3') : input;
  const match = AMOUNT_PATTERNS.map((pattern) => number.match(pattern)).find(Boolean);
  if (!match) return { error: `Enter a number, such as ${(25).toFixed(currencyDigits)}.` };

  const [, whole, fraction = ''] = match;
  if (/[1-9]/.test(fraction.slice(currencyDigits))) {
    const limit = currencyDigits === 0 ? 'no' : `at most ${currencyDigits}`;
    return { error: `An amount in ${currency} has ${limit} decimals.` };
  }
  const minorDigits = fraction.padEnd(currencyDigits, '0').slice(0, currencyDigits);
  const amountMinor = Number(whole.replace(/\D/g, '') + minorDigits);
  const amountMajor = amountMinor / 10 ** currencyDigits;
  if (amountMajor < MIN_AMOUNT_MAJOR || amountMajor > MAX_AMOUNT_MAJOR)
    return { error: `Enter an amount from ${formatAmountRange(studio)}.` };
  return { amountMinor };
}

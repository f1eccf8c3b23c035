// On Hermes, toLocaleString builds a platform formatter for each call.
const NUMBER_FORMAT = new Intl.NumberFormat('en');

/** "1,200". */
export function formatNumber(number) {
  return NUMBER_FORMAT.format(number);
}

export function formatCount(count) {
  return count > 99 ? '99+' : String(count);
}

/** "1 conversation", "1,200 conversations". */
export function formatQuantity(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

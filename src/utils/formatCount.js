export function formatCount(count) {
  return count > 99 ? '99+' : String(count);
}

/** "1 conversation", "1,200 conversations". */
export function formatQuantity(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}

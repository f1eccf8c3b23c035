const LINK_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

/** Returns `formatDeadline(now)`: the day in `timeZone`, such as "16 Jan", on which a link sent now expires. */
export function createDeadlineFormatter(timeZone) {
  const dayFormat = new Intl.DateTimeFormat('en-US', { day: 'numeric', timeZone });
  const monthFormat = new Intl.DateTimeFormat('en-US', { month: 'short', timeZone });
  return function formatDeadline(now) {
    const expiresAt = new Date(now + LINK_LIFETIME_MS);
    return `${dayFormat.format(expiresAt)} ${monthFormat.format(expiresAt)}`;
  };
}

const LINK_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

/** `timeZone`, or undefined (the phone's zone) when it is newer than the phone's time zone database. */
function getSupportedTimeZone(timeZone) {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return timeZone;
  } catch {
    return undefined;
  }
}

/** Returns `formatDeadline(now)`: the studio's day, such as "16 Jan", on which a link sent now expires. */
export function createDeadlineFormatter(studioTimeZone) {
  const timeZone = getSupportedTimeZone(studioTimeZone);
  const dayFormat = new Intl.DateTimeFormat('en-US', { day: 'numeric', timeZone });
  const monthFormat = new Intl.DateTimeFormat('en-US', { month: 'short', timeZone });
  return function formatDeadline(now) {
    const expiresAt = new Date(now + LINK_LIFETIME_MS);
    return `${dayFormat.format(expiresAt)} ${monthFormat.format(expiresAt)}`;
  };
}

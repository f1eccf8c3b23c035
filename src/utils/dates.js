import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameYear } from 'date-fns/isSameYear';

/**
 * Returns `formatTimestamp(timestamp)` in the phone's locale and time zone. A formatter is slow to create and keeps
 * the zone of its creation, so it is reused until the phone's UTC offset changes.
 */
function createFormatter(options) {
  let cache = null;
  return function formatTimestamp(timestamp) {
    const utcOffset = new Date().getTimezoneOffset();
    if (cache?.utcOffset !== utcOffset)
      cache = { utcOffset, formatter: new Intl.DateTimeFormat(undefined, options) };
    return cache.formatter.format(new Date(timestamp));
  };
}

export const formatTime = createFormatter({ hour: 'numeric', minute: '2-digit' });
export const formatShortWeekday = createFormatter({ weekday: 'short' });
const formatLongWeekday = createFormatter({ weekday: 'long' });
const formatDayAndMonth = createFormatter({ day: 'numeric', month: 'short' });
const formatFullDate = createFormatter({ day: 'numeric', month: 'short', year: 'numeric' });

/** "12 Dec", with the year when it is not the current one. */
export function formatDate(timestamp, now) {
  return isSameYear(timestamp, now) ? formatDayAndMonth(timestamp) : formatFullDate(timestamp);
}

/** "Today", "Yesterday", a weekday within the past week, or a date. */
export function formatDay(timestamp, now, formatWeekday = formatLongWeekday) {
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount <= 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return dayCount < 7 ? formatWeekday(timestamp) : formatDate(timestamp, now);
}

/** The time for today, and otherwise the day in its short form. */
export function formatRowTime(timestamp, now) {
  const isToday = differenceInCalendarDays(now, timestamp) <= 0;
  return isToday ? formatTime(timestamp) : formatDay(timestamp, now, formatShortWeekday);
}

/** "3 min", "2 h" or "4 d", rounded down, and at least "1 min". */
export function formatDuration(start, end) {
  const minuteCount = Math.max(differenceInMinutes(end, start), 1);
  if (minuteCount < 60) return `${minuteCount} min`;
  const hourCount = Math.floor(minuteCount / 60);
  return hourCount < 24 ? `${hourCount} h` : `${Math.floor(hourCount / 24)} d`;
}

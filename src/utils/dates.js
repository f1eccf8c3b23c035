import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameYear } from 'date-fns/isSameYear';

// The phone's locale and time zone. Creating a formatter is slow, so each is created once.
const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
const shortWeekdayFormat = new Intl.DateTimeFormat(undefined, { weekday: 'short' });
const longWeekdayFormat = new Intl.DateTimeFormat(undefined, { weekday: 'long' });
const dayFormat = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' });
const dayAndYearFormat = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

export function formatTime(timestamp) {
  return timeFormat.format(new Date(timestamp));
}

/** "12 Dec", with the year when it is not the current one. */
export function formatDate(timestamp, now) {
  return (isSameYear(timestamp, now) ? dayFormat : dayAndYearFormat).format(new Date(timestamp));
}

/** "Today", "Yesterday", a weekday within the past week, or a date. */
export function formatDay(timestamp, now, weekdayFormat = longWeekdayFormat) {
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount <= 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return dayCount < 7 ? weekdayFormat.format(new Date(timestamp)) : formatDate(timestamp, now);
}

/** The time for today, and otherwise the day in its short form. */
export function formatRowTime(timestamp, now) {
  const isToday = differenceInCalendarDays(now, timestamp) <= 0;
  return isToday ? formatTime(timestamp) : formatDay(timestamp, now, shortWeekdayFormat);
}

/** "3 min", "2 h" or "4 d", rounded down, and at least "1 min". */
export function formatDuration(start, end) {
  const minuteCount = Math.max(differenceInMinutes(end, start), 1);
  if (minuteCount < 60) return `${minuteCount} min`;
  const hourCount = Math.floor(minuteCount / 60);
  return hourCount < 24 ? `${hourCount} h` : `${Math.floor(hourCount / 24)} d`;
}

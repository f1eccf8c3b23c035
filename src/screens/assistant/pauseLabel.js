import { isSameDay } from 'date-fns/isSameDay';

import { formatShortWeekday, formatTime } from '../../utils/dates';

// The server stores "until resumed" as a date in the year 9999.
const INDEFINITE_FROM_MS = Date.UTC(9000, 0);

/** "10:35", or "Tue 10:35" when the pause ends on another day. */
export function formatPauseEnd(pauseEndMs, now) {
  const day = isSameDay(pauseEndMs, now) ? '' : `${formatShortWeekday(pauseEndMs)} `;
  return `${day}${formatTime(pauseEndMs)}`;
}

export function formatPauseLabel(pauseEndMs, now) {
  return pauseEndMs >= INDEFINITE_FROM_MS ? 'Paused' : `Paused until ${formatPauseEnd(pauseEndMs, now)}`;
}

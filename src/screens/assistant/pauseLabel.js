import { isSameDay } from 'date-fns/isSameDay';

import { formatShortWeekday, formatTime } from '../../utils/dates';

// The server stores "until resumed" as a date in the year 9999.
const INDEFINITE_FROM_MS = Date.UTC(9000, 0);

/** "Paused", "Paused until 10:35", or "Paused until Tue 10:35" when the pause ends on another day. */
export function formatPauseLabel(pauseEndMs, now) {
  if (pauseEndMs >= INDEFINITE_FROM_MS) return 'Paused';
  const day = isSameDay(pauseEndMs, now) ? '' : `${formatShortWeekday(pauseEndMs)} `;
  return `Paused until ${day}${formatTime(pauseEndMs)}`;
}

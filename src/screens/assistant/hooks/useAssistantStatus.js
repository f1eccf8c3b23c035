import { useSelector } from 'react-redux';

import { useIsBefore, useServerTime } from '../../../hooks/useServerTime';
import { formatPauseLabel } from '../pauseLabel';
import { selectIsAssistantEnabled } from '../selectors';

/** Returns `{status, label}`. `status` is 'active', 'paused' or 'off', and changes when a pause ends. */
export function useAssistantStatus({ assistantPausedUntil }) {
  const isEnabled = useSelector(selectIsAssistantEnabled);
  const pauseEndMs = assistantPausedUntil ? Date.parse(assistantPausedUntil) : 0;
  const isPaused = useIsBefore(pauseEndMs);
  const pauseLabel = useServerTime((now) => formatPauseLabel(pauseEndMs, now));

  if (!isEnabled) return { status: 'off', label: 'Paused' };
  return isPaused ? { status: 'paused', label: pauseLabel } : { status: 'active', label: 'Active' };
}

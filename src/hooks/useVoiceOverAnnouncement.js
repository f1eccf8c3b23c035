import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

// A message that changes with each keystroke, such as a character count, is announced once.
const DEBOUNCE_MS = 400;

/** Announces each new `message` on iOS, which has no live regions. On Android, `aria-live` does the same. */
export function useVoiceOverAnnouncement(message) {
  useEffect(() => {
    if (!message || Platform.OS !== 'ios') return undefined;
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
      DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [message]);
}

import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useBackButton } from '../../../hooks/useBackButton';
import { useIsOnline } from '../../../hooks/useIsOnline';

/** The emoji panel and the keyboard of the input in `inputRef` are mutually exclusive. */
export function useEmojiPanel(inputRef) {
  const isOnline = useIsOnline();
  const isScreenFocused = useIsFocused();
  const [isRequested, setIsRequested] = useState(false);
  const isOpen = isRequested && isOnline;
  const closePanel = () => setIsRequested(false);
  useBackButton(isOpen && isScreenFocused, closePanel);

  function togglePanel() {
    setIsRequested(!isOpen);
    if (isOpen) inputRef.current.focus();
    else inputRef.current.blur();
  }

  return { isOpen, togglePanel, closePanel };
}

import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useBackButton } from '../../../hooks/useBackButton';
import { useIsOnline } from '../../../hooks/useIsOnline';

/** The emoji panel and the keyboard of the input in `inputRef` are mutually exclusive. */
export function useEmojiPanel(inputRef) {
  const isOnline = useIsOnline();
  const isScreenFocused = useIsFocused();
  // 'closed', 'categories' or 'search'.
  const [view, setView] = useState('closed');
  const isOpen = view !== 'closed' && isOnline;
  const isSearching = isOpen && view === 'search';
  const closePanel = () => setView('closed');
  const showCategories = () => setView('categories');
  useBackButton(isOpen && isScreenFocused, isSearching ? showCategories : closePanel);

  function togglePanel() {
    setView(isOpen ? 'closed' : 'categories');
    if (isOpen) inputRef.current.focus();
    else inputRef.current.blur();
  }

  return {
    isOpen,
    isSearching,
    togglePanel,
    closePanel,
    showCategories,
    showSearch: () => setView('search'),
  };
}

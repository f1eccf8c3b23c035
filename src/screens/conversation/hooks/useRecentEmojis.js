import { useState } from 'react';
import { useSelector } from 'react-redux';

import { selectRecentEmojis } from '../../../store/preferences/slice';
import { findEmojis } from '../emojis';

/** The recent emojis as of the first render, so that they are not reordered between two taps. */
export function useRecentEmojis() {
  const characters = useSelector(selectRecentEmojis);
  const [recentEmojis] = useState(() => findEmojis(characters));
  return recentEmojis;
}

import { useRef } from 'react';
import { TextInput } from 'react-native';

import { FOCUSED_INPUT_MARGIN } from '../theme';

/**
 * Keeps the focused input visible in a scroll view that shrinks for the keyboard, which iOS does not do.
 * `scrollToFocusedInput` is the scroll view's `onLayout`, and `contentRef` belongs to its only child.
 */
export function useFocusedInputScroll() {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  function scrollToFocusedInput({ nativeEvent: { layout } }) {
    if (!contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (left, top, width, height) => {
      const offset = Math.min(top, top + height + FOCUSED_INPUT_MARGIN - layout.height);
      scrollViewRef.current?.scrollTo({ y: Math.max(offset, 0), animated: false });
    });
  }

  return { scrollViewRef, contentRef, scrollToFocusedInput };
}

import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';

import { useDelayedFlag } from '../hooks/useDelayedFlag';
import { ANIMATION_DURATION_MS } from './SheetFrame';
import { useSheetRegistration } from './SheetHost';
import { SheetPanel } from './SheetPanel';

const UNMOUNT_DELAY_MS = ANIMATION_DURATION_MS + 60;

/** How many times `isOpen` has turned true. */
function useOpenCount(isOpen) {
  const [state, setState] = useState({ isOpen: false, openCount: 0 });
  if (isOpen !== state.isOpen) setState({ isOpen, openCount: state.openCount + Number(isOpen) });
  return state.openCount;
}

/**
 * A bottom sheet as tall as its content. `children` are mounted again on each opening, in SheetHost, where
 * the screen's own contexts (its route and navigation) are not available. `onClose` fires when the user closes it.
 * While another screen covers its own, as after a notification tap, it is hidden and keeps its state.
 */
export function Sheet({ isOpen, ...props }) {
  const openCount = useOpenCount(isOpen);
  const hasFinishedClosing = useDelayedFlag(openCount > 0 && !isOpen, UNMOUNT_DELAY_MS);
  const isScreenFocused = useIsFocused();
  const isActive = isOpen && isScreenFocused;
  useSheetRegistration(isActive);

  useLayoutEffect(() => {
    if (!isActive) return undefined;
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, [isActive]);

  // Not BottomSheetModal: its present() and dismiss() are lost before the first layout and during an animation.
  if (openCount === 0 || hasFinishedClosing) return null;
  return (
    <Portal key={openCount}>
      <SheetPanel isOpen={isOpen} isActive={isActive} {...props} />
    </Portal>
  );
}

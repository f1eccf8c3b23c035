import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { memo, useMemo, useRef, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../hooks/useBackButton';
import { useFocusedInputScroll } from '../hooks/useFocusedInputScroll';
import { SHEET_PADDING } from '../theme';
import { useConfirm } from './ConfirmProvider';
import { IconButton } from './IconButton';
import { SheetContext } from './SheetContext';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';

/** Keeps its previous `children` while `isFrozen`, so that a closing sheet does not change. */
const Freeze = memo(
  function Freeze({ children }) {
    return children;
  },
  (previousProps, { isFrozen }) => isFrozen,
);

/** One opening of a Sheet. `isActive` is false while it closes, and while its screen is covered. */
export function SheetPanel({ isOpen, isActive, title, onClose, children }) {
  const insets = useSafeAreaInsets();
  const confirm = useConfirm();
  const titleRef = useRef(null);
  const { scrollViewRef, contentRef, scrollToFocusedInput } = useFocusedInputScroll();
  const [discardConfirmation, setDiscardConfirmation] = useState(null);
  const context = useMemo(
    () => ({ setDiscardConfirmation, scrollToEnd: () => scrollViewRef.current?.scrollToEnd() }),
    [scrollViewRef],
  );
  const isHidden = isOpen && !isActive;

  // Once `isOpen` is false, the caller may have opened another sheet, which `onClose` would close.
  function closeSheet() {
    if (isOpen) onClose();
  }

  async function requestClose() {
    if (!discardConfirmation || (await confirm(discardConfirmation))) closeSheet();
  }

  function focusTitle(detentIndex) {
    if (detentIndex === 0 && titleRef.current)
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
  }

  useBackButton(isActive, requestClose);

  return (
    <View
      collapsable={false}
      aria-hidden={isHidden}
      onAccessibilityEscape={requestClose}
      style={[StyleSheet.absoluteFill, !isActive && styles.inactive, isHidden && styles.hidden]}
    >
      <SheetFrame
        isOpen={isOpen}
        enablePanDownToClose={!discardConfirmation}
        onBackdropPress={requestClose}
        onChange={focusTitle}
        onClose={closeSheet}
      >
        <BottomSheetScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          onLayout={scrollToFocusedInput}
        >
          <Freeze isFrozen={!isOpen}>
            <View
              ref={contentRef}
              role="dialog"
              aria-modal
              aria-label={title}
              style={[styles.content, { paddingBottom: insets.bottom + SHEET_PADDING }]}
            >
              <View style={styles.header}>
                <Text ref={titleRef} role="heading" variant="title" numberOfLines={2} style={styles.title}>
                  {title}
                </Text>
                <IconButton
                  label="Close"
                  icon={X}
                  color="textSecondary"
                  onPress={requestClose}
                  style={styles.close}
                />
              </View>
              <SheetContext value={context}>{children}</SheetContext>
            </View>
          </Freeze>
        </BottomSheetScrollView>
      </SheetFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  inactive: { pointerEvents: 'none' },
  hidden: { transform: [{ translateX: '-100%' }] },
  content: { paddingHorizontal: SHEET_PADDING },
  header: { flexDirection: 'row', alignItems: 'center', marginBottom: 8 },
  title: { flex: 1 },
  close: { marginRight: -10 },
});

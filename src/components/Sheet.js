import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../hooks/useBackButton';
import { createThemedStyles, radius } from '../theme';
import { DISCARD_CONFIRMATION, useConfirm } from './ConfirmProvider';
import { IconButton } from './IconButton';
import { SheetContext } from './SheetContext';
import { Text } from './Text';

export const SHEET_PADDING = 20;
const TOP_MARGIN = 48;
const ANIMATION = { duration: 240 };

function Backdrop({ animatedIndex, onPress }) {
  const styles = useStyles();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1]) }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop, fadeStyle]}>
      <Pressable tabIndex={-1} onPress={onPress} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

function Background({ style }) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function Handle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

/**
 * A bottom sheet as tall as its content. `children` are mounted only while it is on screen, so state that
 * lives in a child starts afresh each time. `onClose` fires when the user closes it.
 */
export function Sheet({ isOpen, title, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const confirm = useConfirm();
  const modalRef = useRef(null);
  const isPresentedRef = useRef(false);
  const [isDirty, setIsDirty] = useState(false);
  const context = useMemo(() => ({ setIsDirty }), []);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) modalRef.current.present();
    else modalRef.current.dismiss();
  }, [isOpen]);

  async function requestClose() {
    if (!isDirty || (await confirm(DISCARD_CONFIRMATION))) onClose();
  }

  // It also fires after `isOpen` turned false, when the caller may already have opened another sheet.
  function handleDismiss() {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  useBackButton(isOpen, requestClose);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      animationConfigs={ANIMATION}
      topInset={insets.top}
      maxDynamicContentSize={height - insets.top - TOP_MARGIN}
      enablePanDownToClose={!isDirty}
      keyboardBlurBehavior="restore"
      backdropComponent={({ animatedIndex }) => (
        <Backdrop animatedIndex={animatedIndex} onPress={requestClose} />
      )}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.content, { paddingBottom: insets.bottom + SHEET_PADDING }]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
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
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: { alignItems: 'center', paddingTop: 8, paddingBottom: 4 },
  handleBar: { width: 36, height: 4, borderRadius: radius.pill, backgroundColor: colors.border },
  content: { paddingHorizontal: SHEET_PADDING },
  header: { flexDirection: 'row', alignItems: 'center', marginBottom: 8 },
  title: { flex: 1 },
  close: { marginRight: -10 },
}));

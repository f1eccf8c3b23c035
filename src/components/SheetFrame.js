import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radius } from '../theme';

export const ANIMATION_DURATION_MS = 240;
const ANIMATION = { duration: ANIMATION_DURATION_MS };
const TOP_MARGIN = 48;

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

/** A sheet's backdrop and surface. It rises on mount and descends when `isOpen` turns false. Other props go to BottomSheet. */
export function SheetFrame({ isOpen, onBackdropPress, ...props }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const sheetRef = useRef(null);
  // From -1 (closed) to 0 (open).
  const animatedIndex = useSharedValue(-1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  useEffect(() => {
    if (!isOpen) sheetRef.current.forceClose();
  }, [isOpen]);

  return (
    <>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop, fadeStyle]}>
        <Pressable tabIndex={-1} onPress={onBackdropPress} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION}
        topInset={insets.top}
        maxDynamicContentSize={height - insets.top - TOP_MARGIN}
        keyboardBlurBehavior="restore"
        // An edge-to-edge window is not resized for the keyboard, so the sheet must move itself.
        android_keyboardInputMode="adjustPan"
        backgroundComponent={Background}
        handleComponent={Handle}
        {...props}
      />
    </>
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
}));

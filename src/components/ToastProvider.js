import { createContext, use, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEntranceStyle } from '../hooks/useEntranceStyle';
import { createThemedStyles, MIN_TARGET_SIZE, radius, SCREEN_PADDING } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 6000;
// Each `offset` from the safe area's `edge` clears the tab bar, a conversation's header, or nothing.
const PLACEMENTS = {
  bottom: { edge: 'bottom', offset: 76 },
  belowHeader: { edge: 'top', offset: 108 },
  top: { edge: 'top', offset: 4 },
};

const ToastContext = createContext(null);

/** Returns `showToast({message, actionLabel?, onAction?})`. A new toast replaces the current one. */
export function useToast() {
  return use(ToastContext);
}

function Toast({ toast, onDismiss }) {
  const styles = useStyles();
  const entranceStyle = useEntranceStyle({ trigger: toast, offsetY: 16 });
  const { message, actionLabel, onAction } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(onDismiss, toast.onAction ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, onDismiss]);

  function handleAction() {
    onDismiss();
    onAction();
  }

  return (
    <Animated.View
      role="status"
      style={[styles.toast, !onAction && styles.transparentToTouch, entranceStyle]}
    >
      <Text variant="secondary" color="onInverseSurface" style={styles.message}>
        {message}
      </Text>
      {onAction && (
        <Touchable label={actionLabel} onPress={handleAction} style={styles.action}>
          <Text variant="secondary" weight="bold" color="inversePrimary">
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

/** `placement` is a key of PLACEMENTS. */
export function ToastProvider({ placement, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);
  const dismissToast = useCallback(() => setToast(null), []);
  const { edge, offset } = PLACEMENTS[placement];

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View testID="toast-container" style={[styles.container, { [edge]: insets[edge] + offset }]}>
          <KeyboardStickyView
            enabled={edge === 'bottom'}
            offset={{ opened: insets.bottom }}
            style={styles.containerContent}
          >
            <Toast toast={toast} onDismiss={dismissToast} />
          </KeyboardStickyView>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { position: 'absolute', left: SCREEN_PADDING, right: SCREEN_PADDING, pointerEvents: 'box-none' },
  containerContent: { pointerEvents: 'box-none' },
  transparentToTouch: { pointerEvents: 'none' },
  toast: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.button,
    backgroundColor: colors.inverseSurface,
  },
  message: { flex: 1, paddingHorizontal: 16, paddingVertical: 12 },
  action: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: 16 },
}));

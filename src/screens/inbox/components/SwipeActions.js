import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles, MAX_COMPACT_FONT_SCALE } from '../../../theme';
import { playActionHaptic } from '../../../utils/haptics';

const ACTION_WIDTH = 76;
const SPRING = { mass: 1, damping: 40, stiffness: 500 };

/**
 * Reveals `actions` behind a row. `isSwipedRef` is true from the start of a swipe until the row has closed.
 * `openSwipeableRef` is shared by the list's rows, so that one is open at a time.
 */
export function SwipeActions({
  rowId,
  actions,
  isEnabled,
  areActionsDisabled,
  isSwipedRef,
  openSwipeableRef,
  children,
}) {
  const styles = useStyles();
  const swipeableRef = useRef(null);
  const [swipedRowId, setSwipedRowId] = useState(null);
  const isSwiped = swipedRowId === rowId && isEnabled;

  // The list recycles this component for other rows, which must start closed.
  useEffect(() => {
    isSwipedRef.current = isSwiped;
    if (!isSwiped) swipeableRef.current?.reset();
  }, [isSwiped, isSwipedRef]);
  if (swipedRowId !== null && !isSwiped) setSwipedRowId(null);

  function handleSwipeStart() {
    if (openSwipeableRef.current !== swipeableRef.current) openSwipeableRef.current?.close();
    openSwipeableRef.current = swipeableRef.current;
    isSwipedRef.current = true;
    setSwipedRowId(rowId);
  }

  function runAction({ onPress }) {
    playActionHaptic();
    setSwipedRowId(null);
    onPress();
  }

  // The buttons exist only during a swipe: a closed row is cheaper, and a screen reader has its own actions.
  const renderActions = () => (
    <View style={[styles.actions, { width: ACTION_WIDTH * actions.length }]}>
      {isSwiped &&
        actions.map((action, index) => (
          <Touchable
            key={action.name}
            label={action.label}
            disabled={areActionsDisabled}
            onPress={() => runAction(action)}
            style={[styles.action, index === 0 && styles.firstAction]}
          >
            <Icon icon={action.icon} size={20} color="onPrimary" />
            <Text
              variant="caption"
              weight="semibold"
              color="onPrimary"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {action.label}
            </Text>
          </Touchable>
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH / 2}
      animationOptions={SPRING}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={handleSwipeStart}
      onSwipeableWillOpen={playActionHaptic}
      onSwipeableClose={() => setSwipedRowId(null)}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  actions: { flexDirection: 'row' },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    backgroundColor: colors.textSecondary,
  },
  firstAction: { backgroundColor: colors.primary },
}));

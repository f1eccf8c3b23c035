import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import { memo, useRef } from 'react';
import { Pressable } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSelector } from 'react-redux';

import { useEntranceStyle } from '../../../hooks/useEntranceStyle';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useIsRecent } from '../../../hooks/useServerTime';
import { selectConversation } from '../../../store/conversations/selectors';
import { createThemedStyles } from '../../../theme';
import { playSelectionHaptic } from '../../../utils/haptics';
import { useTriageActions } from '../../triage/hooks/useTriageActions';
import { useRowDescription } from '../hooks/useRowDescription';
import { RowContent } from './RowContent';
import { SwipeActions } from './SwipeActions';

const SELECT_ACTION = { name: 'select', label: 'Select' };

function listSwipeActions(conversation, { setPinned, setArchived }) {
  const { pinned, archived } = conversation;
  return [
    {
      name: 'pin',
      label: pinned ? 'Unpin' : 'Pin',
      icon: pinned ? PinOff : Pin,
      onPress: () => setPinned([conversation], !pinned),
    },
    {
      name: 'archive',
      label: archived ? 'Unarchive' : 'Archive',
      icon: archived ? ArchiveRestore : Archive,
      onPress: () => setArchived([conversation], !archived),
    },
  ];
}

function LoadedRow({
  conversation,
  searchQuery,
  isSelecting,
  isSelected,
  isEntranceAnimated,
  openSwipeableRef,
  onOpen,
  onToggle,
}) {
  const styles = useStyles();
  const { id, lastMessageAt } = conversation;
  const isOnline = useIsOnline();
  const isSwipedRef = useRef(false);
  const description = useRowDescription(conversation);
  const swipeActions = listSwipeActions(conversation, useTriageActions());
  const isNew = useIsRecent(lastMessageAt) && isEntranceAnimated;
  const entranceStyle = useEntranceStyle({ trigger: isNew && id + lastMessageAt, offsetY: -20 });

  function startSelection() {
    if (isSwipedRef.current) return;
    playSelectionHaptic();
    onToggle(id);
  }

  function handlePress() {
    // The end of a swipe also reaches this handler.
    if (isSwipedRef.current) return;
    if (isSelecting) onToggle(id);
    else onOpen(id);
  }

  const availableActions = isOnline ? swipeActions : [];

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    if (actionName === SELECT_ACTION.name) startSelection();
    else availableActions.find(({ name }) => name === actionName)?.onPress();
  }

  return (
    <Animated.View style={entranceStyle}>
      <SwipeActions
        rowId={id}
        actions={swipeActions}
        isEnabled={!isSelecting}
        areActionsDisabled={!isOnline}
        isSwipedRef={isSwipedRef}
        openSwipeableRef={openSwipeableRef}
      >
        <Pressable
          testID="conversation-row"
          role={isSelecting ? 'checkbox' : 'button'}
          aria-checked={isSelecting ? isSelected : undefined}
          aria-label={description.accessibilityLabel}
          accessibilityActions={[...availableActions, SELECT_ACTION].map(({ name, label }) => ({
            name,
            label,
          }))}
          onAccessibilityAction={handleAccessibilityAction}
          onPress={handlePress}
          onLongPress={startSelection}
          delayLongPress={350}
          style={({ pressed }) => [styles.row, pressed && styles.pressed, isSelected && styles.selected]}
        >
          <RowContent
            conversation={conversation}
            description={description}
            searchQuery={searchQuery}
            isSelected={isSelected}
          />
        </Pressable>
      </SwipeActions>
    </Animated.View>
  );
}

export const ConversationRow = memo(function ConversationRow({ conversationId, ...props }) {
  const conversation = useSelector((state) => selectConversation(state, conversationId));
  return conversation ? <LoadedRow conversation={conversation} {...props} /> : null;
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { backgroundColor: colors.background },
  pressed: { backgroundColor: colors.surfaceMuted },
  selected: { backgroundColor: colors.primaryContainer },
}));

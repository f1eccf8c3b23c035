import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { ListCell } from '../../../components/ListCell';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles, MIN_TARGET_SIZE, radius } from '../../../theme';
import { useFrozenOrder } from '../hooks/useFrozenOrder';
import { ConversationRow } from './ConversationRow';

// A long jump makes FlashList mount extra rows, and by default it keeps all of them mounted for recycling.
const MAX_RECYCLE_POOL_SIZE = 6;

const getRowKey = (conversation) => conversation.id;

function NewMessagesPill({ onPress }) {
  const styles = useStyles();
  return (
    <Touchable label="New messages" onPress={onPress} style={styles.pillTarget}>
      <View style={styles.pill}>
        <Icon icon={ArrowUp} size={16} color="onPrimary" />
        <Text variant="secondary" weight="semibold" color="onPrimary">
          New messages
        </Text>
      </View>
    </Touchable>
  );
}

export function ConversationList({
  rows: liveRows,
  searchQuery,
  selection,
  bottomInset,
  footer,
  onEndReached,
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const listRef = useRef(null);
  const openSwipeableRef = useRef(null);
  const { rows, isFrozen, hasHiddenMessages, handleScroll } = useFrozenOrder(liveRows);
  const { ids: selectedIds, isActive: isSelecting, toggleId } = selection;
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [searchQuery]);

  const openConversation = useCallback(
    (conversationId) => navigation.navigate('Conversation', { conversationId }),
    [navigation],
  );

  // The row takes an id and subscribes to its own entity, so an event renders only the row that it changes.
  const renderRow = useCallback(
    ({ item }) => (
      <ConversationRow
        conversationId={item.id}
        searchQuery={searchQuery}
        isSelecting={isSelecting}
        isSelected={selectedIds.includes(item.id)}
        isEntranceAnimated={!isFrozen}
        openSwipeableRef={openSwipeableRef}
        onOpen={openConversation}
        onToggle={toggleId}
      />
    ),
    [searchQuery, isSelecting, selectedIds, isFrozen, openConversation, toggleId],
  );

  // At the top, anchoring the first visible row would push a new first row off the screen.
  const scrollAnchoring = useMemo(() => ({ disabled: !isFrozen }), [isFrozen]);

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        testID="conversation-list"
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        CellRendererComponent={ListCell}
        maxItemsInRecyclePool={MAX_RECYCLE_POOL_SIZE}
        maintainVisibleContentPosition={scrollAnchoring}
        onScroll={handleScroll}
        onScrollBeginDrag={() => openSwipeableRef.current?.close()}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottomInset + 8 }}
        ListFooterComponent={footer}
      />
      {hasHiddenMessages && (
        <NewMessagesPill onPress={() => listRef.current.scrollToOffset({ offset: 0, animated: true })} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1 },
  pillTarget: {
    position: 'absolute',
    top: 4,
    alignSelf: 'center',
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));

import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import {
  selectIsTimelineCurrent,
  selectTimeline,
  selectVisibleMessages,
} from '../../../store/messages/selectors';
import { buildTimelineItems } from '../timelineItems';
import { useNotes } from './useNotes';

/** The unread `{count, version}` when the screen opened, so that the divider remains once they are read. */
function useUnreadRange(conversation) {
  const isCurrent = useSelector((state) => selectIsTimelineCurrent(state, conversation.id));
  const [range, setRange] = useState(null);
  if (isCurrent && !range) setRange({ count: conversation.unreadCount, version: conversation.version });
  return range;
}

/** Fetches pages of notes until they reach past the oldest loaded message. */
function useTimelineNotes(conversationId) {
  const { query, notes } = useNotes(conversationId);
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const isRangeIncomplete = useSelector((state) => {
    const { isLoaded, boundarySortKey } = selectTimeline(state, conversationId) ?? {};
    if (!isLoaded || !hasNextPage) return false;
    return !boundarySortKey || notes.at(-1).createdAt > boundarySortKey.createdAt;
  });

  const shouldFetch = isRangeIncomplete && !isFetching && !isError;
  useEffect(() => {
    if (shouldFetch) fetchNextPage();
  }, [shouldFetch, fetchNextPage, notes]);
  return notes;
}

/** Returns the list's `items`, and the `unreadCount` that the divider shows. */
export function useTimelineItems(conversation) {
  const { id } = conversation;
  const messages = useSelector((state) => selectVisibleMessages(state, id));
  const isLoaded = useSelector((state) => Boolean(selectTimeline(state, id)?.isLoaded));
  const hasOlderPage = useSelector((state) => Boolean(selectTimeline(state, id)?.nextCursor));
  const unreadRange = useUnreadRange(conversation);
  const notes = useTimelineNotes(id);

  const items = useMemo(() => {
    // Notes alone would replace the skeleton before the messages arrive.
    if (!isLoaded && messages.length === 0) return [];
    return buildTimelineItems({ messages, notes, hasOlderPage, unreadRange });
  }, [isLoaded, messages, notes, hasOlderPage, unreadRange]);
  return { items, unreadCount: unreadRange?.count ?? 0 };
}

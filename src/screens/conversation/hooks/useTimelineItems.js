import { useMemo, useState } from 'react';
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

export function useTimelineItems(conversation) {
  const { id } = conversation;
  const messages = useSelector((state) => selectVisibleMessages(state, id));
  const isLoaded = useSelector((state) => Boolean(selectTimeline(state, id)?.isLoaded));
  const hasOlderPage = useSelector((state) => Boolean(selectTimeline(state, id)?.nextCursor));
  const unreadRange = useUnreadRange(conversation);
  const { notes } = useNotes(id);

  return useMemo(() => {
    // Notes alone would replace the skeleton before the messages arrive.
    if (!isLoaded && messages.length === 0) return [];
    return buildTimelineItems({ messages, notes, hasOlderPage, unreadRange });
  }, [isLoaded, messages, notes, hasOlderPage, unreadRange]);
}

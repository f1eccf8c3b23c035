import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectTimeline, selectVisibleMessages } from '../../../store/messages/selectors';
import { buildTimelineItems, findUnreadMarker } from '../timelineItems';

/** The divider stays where the unread messages began when the screen opened, also once they are read. */
function useUnreadMarker(conversation, messages) {
  const isCurrent = useSelector((state) => {
    const timeline = selectTimeline(state, conversation.id);
    return Boolean(timeline?.isLoaded && !timeline.isStale);
  });
  const [marker, setMarker] = useState(undefined);
  if (isCurrent && marker === undefined) setMarker(findUnreadMarker(messages, conversation.unreadCount));
  return marker;
}

export function useTimelineItems(conversation) {
  const messages = useSelector((state) => selectVisibleMessages(state, conversation.id));
  const unreadMarker = useUnreadMarker(conversation, messages);
  return useMemo(() => buildTimelineItems({ messages, unreadMarker }), [messages, unreadMarker]);
}

import { createSelector } from '@reduxjs/toolkit';

import { selectCachedMessages } from '../cache/selectors';
import { selectUnsentMessagesById } from '../drafts/selectors';
import { compareMessages } from './entities';

const NO_MESSAGES = [];

export const selectTimeline = (state, conversationId) => state.messages.timelines[conversationId];
export const selectOpenConversationIds = (state) => state.messages.openIds;

/** Whether the timeline is loaded and no message is known to be missing from it. */
export function selectIsTimelineCurrent(state, conversationId) {
  const timeline = selectTimeline(state, conversationId);
  return Boolean(timeline?.isLoaded && !timeline.isStale && !timeline.isRefreshing);
}

/** The loaded messages, newest first. One that is older than the boundary is stored but not listed. */
export const selectLoadedMessages = createSelector(
  [
    (state, id) => selectTimeline(state, id)?.entities,
    (state, id) => selectTimeline(state, id)?.boundarySortKey,
  ],
  (entities = {}, boundarySortKey) =>
    Object.values(entities)
      .filter((message) => !boundarySortKey || compareMessages(message, boundarySortKey) <= 0)
      .sort(compareMessages),
);

// Until the first page arrives: the cached messages, and whatever was sent or received since.
const selectProvisionalMessages = createSelector(
  [selectCachedMessages, selectLoadedMessages],
  (cachedMessages = NO_MESSAGES, loadedMessages) => {
    const messagesById = new Map(
      [...cachedMessages, ...loadedMessages].map((message) => [message.id, message]),
    );
    return [...messagesById.values()].sort(compareMessages);
  },
);

function selectConfirmedMessages(state, conversationId) {
  const selectMessages = selectTimeline(state, conversationId)?.isLoaded
    ? selectLoadedMessages
    : selectProvisionalMessages;
  return selectMessages(state, conversationId);
}

/** What a conversation shows, newest first: unsent messages, then those that the server has. */
export const selectVisibleMessages = createSelector(
  [selectConfirmedMessages, selectUnsentMessagesById, (state, conversationId) => conversationId],
  (confirmedMessages, unsentMessagesById, conversationId) => {
    // The drafts and the cache are separate writes, so after a restart both can hold one message.
    const isConfirmed = (message) => confirmedMessages.some(({ id }) => id === message.id);
    const unsentMessages = Object.values(unsentMessagesById).filter(
      (message) => message.conversationId === conversationId && !isConfirmed(message),
    );
    return [...unsentMessages.reverse(), ...confirmedMessages];
  },
);

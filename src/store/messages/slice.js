import { createSlice, current, isDraft } from '@reduxjs/toolkit';

import { conversationNotFound } from '../conversations/slice';
import { mergeByVersion } from '../mergeByVersion';
import { eventsReceived, resyncCompleted, syncReset } from '../sync/actions';
import { getMessageSortKey } from './entities';

export const MAX_TIMELINE_COUNT = 20;
export const MAX_CLOSED_TIMELINE_SIZE = 200;

function createTimeline() {
  return {
    entities: {},
    isLoaded: false,
    nextCursor: null,
    boundarySortKey: null,
    // Moved only by fetches: an event that arrives after a gap would hide the gap.
    lastSyncedMessageId: null,
    isStale: true,
    isRefreshing: false,
    hasRefreshFailed: false,
    isOlderPageRequested: false,
    hasOlderPageFailed: false,
  };
}

// A plain object: Immer would create a proxy for each message that is read through a draft.
function readEntities({ entities }) {
  return isDraft(entities) ? current(entities) : entities;
}

function mergeIntoTimeline(timeline, messages) {
  timeline.entities = mergeByVersion(readEntities(timeline), messages);
}

function applyPage(timeline, { results, nextCursor }) {
  mergeIntoTimeline(timeline, results);
  timeline.nextCursor = nextCursor;
  timeline.boundarySortKey = nextCursor ? getMessageSortKey(results.at(-1)) : null;
}

function findLastCreatedId(messages) {
  return [...messages].sort((a, b) => b.createdSequence - a.createdSequence)[0]?.id ?? null;
}

/** Bounds memory: a dropped timeline loads again when it is next opened. */
function pruneTimelines(state, candidateIds) {
  for (const id of candidateIds) {
    const timeline = state.timelines[id];
    if (!timeline || state.openIds.includes(id)) continue;
    const isTooLarge = Object.keys(readEntities(timeline)).length > MAX_CLOSED_TIMELINE_SIZE;
    if (isTooLarge || !state.recentIds.includes(id)) delete state.timelines[id];
  }
}

function mergeMessages(state, messages) {
  const messagesByConversation = new Map();
  for (const message of messages) {
    const { conversationId } = message;
    if (!messagesByConversation.has(conversationId)) messagesByConversation.set(conversationId, []);
    messagesByConversation.get(conversationId).push(message);
  }
  for (const [conversationId, conversationMessages] of messagesByConversation) {
    if (state.timelines[conversationId])
      mergeIntoTimeline(state.timelines[conversationId], conversationMessages);
  }
  pruneTimelines(state, messagesByConversation.keys());
}

function removeDeletedTimelines(state, conversations) {
  for (const { id, isDeleted } of conversations) if (isDeleted) delete state.timelines[id];
}

/** Wraps a reducer of one timeline. It does not run if the timeline was dropped during the request. */
function withTimeline(reduceTimeline) {
  return (state, { payload }) => {
    const timeline = state.timelines[payload.conversationId];
    if (timeline) reduceTimeline(timeline, payload);
  };
}

export const messagesSlice = createSlice({
  name: 'messages',
  // `openIds` has one entry per mounted screen, so it can repeat an id.
  initialState: { timelines: {}, openIds: [], recentIds: [] },
  reducers: {
    timelineOpened(state, { payload: id }) {
      state.timelines[id] ??= createTimeline();
      state.openIds.push(id);
      const recentIds = [...new Set([id, ...state.recentIds])];
      state.recentIds = recentIds.slice(0, MAX_TIMELINE_COUNT);
      pruneTimelines(state, recentIds.slice(MAX_TIMELINE_COUNT));
    },
    timelineClosed(state, { payload: id }) {
      if (state.openIds.includes(id)) state.openIds.splice(state.openIds.indexOf(id), 1);
      pruneTimelines(state, [id]);
    },
    messagesReceived(state, { payload: messages }) {
      mergeMessages(state, messages);
    },
    refreshSent: withTimeline((timeline) => {
      timeline.isStale = false;
      timeline.isRefreshing = true;
    }),
    refreshFailed: withTimeline((timeline) => {
      timeline.isStale = true;
      timeline.isRefreshing = false;
      timeline.hasRefreshFailed = true;
    }),
    /** `after` is the message id that was requested, or null for the newest page. */
    refreshReceived: withTimeline((timeline, { after, page }) => {
      timeline.isRefreshing = false;
      if (timeline.lastSyncedMessageId !== after) return;
      if (after) mergeIntoTimeline(timeline, page.results);
      else applyPage(timeline, page);
      timeline.lastSyncedMessageId = findLastCreatedId(page.results);
      timeline.isLoaded = true;
      timeline.hasRefreshFailed = false;
    }),
    timelineReset: withTimeline((timeline) => {
      Object.assign(timeline, createTimeline());
    }),
    olderPageRequested: withTimeline((timeline) => {
      timeline.isOlderPageRequested = timeline.nextCursor !== null;
      timeline.hasOlderPageFailed = false;
    }),
    olderPageReceived: withTimeline((timeline, { cursor, page }) => {
      if (timeline.nextCursor === cursor) applyPage(timeline, page);
      timeline.isOlderPageRequested = false;
    }),
    olderPageFailed: withTimeline((timeline) => {
      timeline.isOlderPageRequested = false;
      timeline.hasOlderPageFailed = true;
    }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(syncReset, (state) => {
        state.timelines = Object.fromEntries(state.openIds.map((id) => [id, createTimeline()]));
      })
      .addCase(eventsReceived, (state, { payload }) => {
        mergeMessages(state, payload.messages);
        removeDeletedTimelines(state, payload.conversations);
      })
      .addCase(resyncCompleted, (state, { payload }) => {
        removeDeletedTimelines(state, payload.conversations);
        for (const timeline of Object.values(state.timelines)) {
          timeline.isStale = true;
          timeline.hasOlderPageFailed = false;
        }
      })
      .addCase(conversationNotFound, (state, { payload: id }) => {
        delete state.timelines[id];
      }),
});

export const {
  timelineOpened,
  timelineClosed,
  messagesReceived,
  refreshSent,
  refreshFailed,
  refreshReceived,
  timelineReset,
  olderPageRequested,
  olderPageReceived,
  olderPageFailed,
} = messagesSlice.actions;

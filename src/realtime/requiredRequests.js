import { selectLists, selectServerEntities } from '../store/conversations/selectors';
import { fetchConversation, fetchPage } from '../store/conversations/thunks';
import { selectLoadedMessages, selectOpenConversationIds, selectTimeline } from '../store/messages/selectors';
import { MAX_CACHED_MESSAGE_COUNT } from '../store/cache/thunks';
import { fetchOlderMessages, refreshTimeline } from '../store/messages/thunks';
import { selectSync } from '../store/sync/selectors';
import { resetFromServer, resynchronize } from '../store/sync/thunks';

/** A timeline pages on by itself until it holds as many messages as the offline cache keeps. */
function isOlderPageRequired(state, id) {
  const { nextCursor, isOlderPageRequested, hasOlderPageFailed } = selectTimeline(state, id);
  if (!nextCursor || hasOlderPageFailed) return false;
  return isOlderPageRequested || selectLoadedMessages(state, id).length < MAX_CACHED_MESSAGE_COUNT;
}

/** Returns `{[key]: thunk}`: the requests that `state` calls for. Requests with one key never overlap. */
export function listRequiredRequests(state) {
  const { isResetRequired, isResyncRequired } = selectSync(state);
  if (isResetRequired) return { sync: resetFromServer() };

  const requests = isResyncRequired ? { sync: resynchronize() } : {};
  for (const [listKey, list] of Object.entries(selectLists(state))) {
    if (!list.isLoaded || list.isNextPageRequested) requests[`list:${listKey}`] = fetchPage(listKey);
  }
  for (const id of selectOpenConversationIds(state)) {
    if (!selectServerEntities(state)[id]) requests[`conversation:${id}`] = fetchConversation(id);
    const timeline = selectTimeline(state, id);
    if (timeline?.isStale) requests[`timeline:${id}`] = refreshTimeline(id);
    else if (timeline && isOlderPageRequired(state, id)) requests[`timeline:${id}`] = fetchOlderMessages(id);
  }
  return requests;
}

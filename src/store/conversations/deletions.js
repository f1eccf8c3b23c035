import { isAnyOf } from '@reduxjs/toolkit';

import { eventsReceived, resyncCompleted } from '../sync/actions';
import { conversationNotFound } from './slice';

export const canDeleteConversations = isAnyOf(conversationNotFound, eventsReceived, resyncCompleted);

/** The ids of the conversations that `action` deletes. It must match `canDeleteConversations`. */
export function listDeletedIds(action) {
  if (conversationNotFound.match(action)) return [action.payload];
  return action.payload.conversations.filter(({ isDeleted }) => isDeleted).map(({ id }) => id);
}

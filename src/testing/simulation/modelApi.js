// The server's HTTP API over a model studio. It shares no filter or sort code with the app.
import { Buffer } from 'node:buffer';

import { formatTime } from './modelStudio';

const SERVER_LIMITS = { pageSize: 30, messagePageSize: 50, maxChangeCount: 300, maxMessageChangeCount: 200 };
const NOT_FOUND = { status: 404, data: { code: 'not_found' } };
const RESET_REQUIRED = { status: 410, data: { code: 'reset_required' } };

// A cursor is the sort key of a page's last row. Keys compare as strings.
const getConversationKey = (row) => `${Number(row.pinned)}|${row.lastMessageAt}|${row.id}`;
const getMessageKey = (row) => `${row.createdAt}|${String(row.createdSequence).padStart(9, '0')}`;

function sortByKey(rows, getKey) {
  return rows.map((row) => ({ row, key: getKey(row) })).sort((a, b) => (a.key < b.key ? 1 : -1));
}

function sortConversations(studio, { filter, tagId, archived = false }) {
  const conditions = {
    mine: (row) => row.assigneeId === studio.memberId,
    unassigned: (row) => row.assigneeId === null,
    needs_attention: (row) => row.needsAttention,
  };
  const rows = [...studio.conversations.values()]
    .filter((row) => row.archived === archived && (!tagId || row.tagIds.includes(tagId)))
    .filter(conditions[filter] ?? Boolean);
  return sortByKey(rows, getConversationKey);
}

const sortMessages = (studio, id) => sortByKey(studio.listMessages(id), getMessageKey);

function readPage(entries, cursor, pageSize) {
  const remaining = entries.filter(({ key }) => !cursor || key < cursor);
  const page = remaining.slice(0, pageSize);
  const nextCursor = remaining.length > pageSize ? page.at(-1).key : null;
  return { data: { results: page.map(({ row }) => row), nextCursor } };
}

function readRange(entries, nextCursor) {
  return entries.filter(({ key }) => !nextCursor || key >= nextCursor).map(({ row }) => row);
}

/** A fresh fetch of every row before `nextCursor`. */
export const fetchListRange = (studio, params, nextCursor) =>
  readRange(sortConversations(studio, params), nextCursor);
export const fetchTimelineRange = (studio, id, nextCursor) => readRange(sortMessages(studio, id), nextCursor);

/** Returns the `{token, memberships}` of a sign-in. The token is an unsigned JWT. */
export function createSession({ id: studioId, memberId }, claims) {
  const payload = JSON.stringify({ sessionId: 'session', studioId, memberId, role: 'admin', ...claims });
  const token = `header.${Buffer.from(payload).toString('base64url')}.signature`;
  return { token, memberships: [{ studioId, memberId: claims?.memberId ?? memberId }] };
}

export function decodeToken(token) {
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url'));
}

/** Returns `handleRequest({method, url, params, data, token})`, which returns `{status?, data}`. */
export function createModelApi(studios, limitOverrides) {
  const limits = { ...SERVER_LIMITS, ...limitOverrides };
  const memberships = studios.map(({ id, memberId }) => ({ studioId: id, memberId }));
  const findStudio = (studioId) => studios.find(({ id }) => id === studioId);

  const routes = {
    'POST /auth/studio': ({ data }) => ({
      data: { ...createSession(findStudio(data.studioId)), memberships },
    }),
    'POST /auth/sign-out': () => ({ data: null }),
    'GET /me': ({ studio, memberId }) => ({
      data: {
        member: { id: memberId, name: 'Ana Costa', role: 'admin' },
        studio: { id: studio.id, name: studio.id, currency: 'EUR', timezone: 'Europe/Lisbon' },
        memberships,
        sequence: studio.sequence,
        serverTime: formatTime(),
      },
    }),
    'GET /members': ({ studio }) => ({ data: { results: [{ id: studio.memberId, name: 'Ana Costa' }] } }),
    'GET /conversations': ({ studio, params }) =>
      readPage(sortConversations(studio, params), params.cursor, limits.pageSize),
    'GET /conversations/changes': ({ studio, params: { afterSequence } }) => {
      const isChanged = ({ version }) => version > afterSequence;
      const results = [...studio.conversations.values()].filter(isChanged);
      const tombstones = studio.tombstones.filter(isChanged);
      const isTooLarge = results.length + tombstones.length > limits.maxChangeCount;
      if (isTooLarge || afterSequence > studio.sequence) return RESET_REQUIRED;
      return { data: { results, tombstones, sequence: studio.sequence } };
    },
    'POST /conversations/bulk': ({ studio, data: { ids, ...changes } }) => {
      if (!ids.every((id) => studio.conversations.has(id))) return NOT_FOUND;
      return { data: { results: ids.map((id) => studio.updateConversation(id, changes)) } };
    },
    'GET /conversations/:id': ({ studio, id }) => ({ data: studio.conversations.get(id) }),
    'PATCH /conversations/:id': ({ studio, id, data }) => ({ data: studio.updateConversation(id, data) }),
    'POST /conversations/:id/messages': ({ studio, id, data }) => ({ data: studio.sendMessage(id, data) }),
    'GET /conversations/:id/messages': ({ studio, id, params: { after, cursor } }) => {
      if (!after) return readPage(sortMessages(studio, id), cursor, limits.messagePageSize);
      const { createdSequence } = studio.messages.get(after);
      const results = studio.listMessages(id).filter(({ version }) => version >= createdSequence);
      return results.length > limits.maxMessageChangeCount ? RESET_REQUIRED : { data: { results } };
    },
    'POST /messages/:id/retry': ({ studio, id }) => {
      const message = studio.messages.get(id);
      if (!studio.conversations.has(message.conversationId)) return NOT_FOUND;
      return { data: message.status === 'failed' ? studio.setMessageStatus(id, 'queued') : message };
    },
  };

  return function handleRequest({ method, url, params = {}, data, token }) {
    if (!token) return { status: 401, data: { code: 'not_authenticated' } };
    const { studioId, memberId } = decodeToken(token);
    const context = { studio: findStudio(studioId), memberId, params, data };
    if (routes[`${method} ${url}`]) return routes[`${method} ${url}`](context);

    const [, collection, id] = url.split('/');
    const handleRoute = routes[`${method} ${url.replace(`/${id}`, '/:id')}`];
    if (!handleRoute || !context.studio[collection].has(id)) return NOT_FOUND;
    return handleRoute({ ...context, id });
  };
}

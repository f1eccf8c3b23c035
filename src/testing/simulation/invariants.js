import assert from 'node:assert/strict';

import {
  selectConversation,
  selectListRows,
  selectLists,
  selectServerEntities,
} from '../../store/conversations/selectors';
import {
  selectOpenConversationIds,
  selectTimeline,
  selectVisibleMessages,
} from '../../store/messages/selectors';
import { fetchListRange, fetchTimelineRange } from './modelApi';
import { LIST_PARAMS } from './steps';

// As text, because a frame is parsed JSON and a response is not, and a failure then prints a short diff.
function assertSameRows(actualRows, expectedRows, subject) {
  const isSame = (row, index) =>
    row === expectedRows[index] || JSON.stringify(row) === JSON.stringify(expectedRows[index]);
  if (actualRows.length === expectedRows.length && actualRows.every(isSame)) return;
  const formatRows = (rows) => rows.map((row) => `${row?.id}@${row?.version}`).join(' ');
  assert.fail(
    `${subject} differs from a fresh fetch.\nactual:   ${formatRows(actualRows)}\nexpected: ${formatRows(expectedRows)}`,
  );
}

/** Holds at all times. Bodies are unique, so a repeated body is a repeated message. */
export function assertOneBubblePerMessage({ select }) {
  for (const id of select(selectOpenConversationIds)) {
    const bodies = select(selectVisibleMessages, id).map(({ body }) => body);
    assert.equal(new Set(bodies).size, bodies.length, `conversationId=${id} shows a message twice.`);
  }
}

/** Every list and open timeline equals a fresh fetch of the same range, which ends at its `nextCursor`. */
export function assertConverged({ studio, select }) {
  for (const [listKey, { isLoaded, nextCursor }] of Object.entries(select(selectLists))) {
    assert.ok(isLoaded, `listKey=${listKey} is not loaded.`);
    const expectedRows = fetchListRange(studio, LIST_PARAMS[listKey], nextCursor);
    assertSameRows(select(selectListRows, listKey), expectedRows, `listKey=${listKey}`);
  }
  for (const id of select(selectOpenConversationIds)) {
    assertSameRows([select(selectConversation, id)], [studio.conversations.get(id)], `conversationId=${id}`);
    if (!studio.conversations.has(id)) continue;
    const { isLoaded, nextCursor } = select(selectTimeline, id);
    assert.ok(isLoaded, `The timeline of conversationId=${id} is not loaded.`);
    const expectedMessages = fetchTimelineRange(studio, id, nextCursor);
    assertSameRows(
      select(selectVisibleMessages, id),
      expectedMessages,
      `The timeline of conversationId=${id}`,
    );
  }
}

export function assertEachReplySentOnce({ studio, replies }) {
  for (const { conversationId, body } of replies) {
    if (!studio.conversations.has(conversationId)) continue;
    const copyCount = studio.listMessages(conversationId).filter((message) => message.body === body).length;
    assert.equal(copyCount, 1, `The server has ${copyCount} messages with body="${body}".`);
  }
}

/** Which of the rarer situations the run reached, so that the test can show that it exercises them. */
export function measureCoverage({ select, transport }) {
  const hasRequest = (matches) => transport.requests.some(matches);
  const storedRows = Object.values(select(selectServerEntities)).filter((row) => row.archived === false);
  const sentIds = transport.requests
    .filter(({ status, data }) => status === 200 && data?.body)
    .map(({ data }) => data.id);
  return {
    rowPastBoundary: storedRows.length > select(selectListRows, 'all').length,
    messagePastBoundary: select(selectOpenConversationIds).some(
      (id) =>
        Object.keys(select(selectTimeline, id)?.entities ?? {}).length >
        select(selectVisibleMessages, id).length,
    ),
    laterListPage: hasRequest(({ url, params }) => url === '/conversations' && params.cursor),
    storeReset: hasRequest(({ url, status }) => status === 410 && url.endsWith('/changes')),
    timelineReset: hasRequest(({ url, status }) => status === 410 && url.endsWith('/messages')),
    deletedConversation: hasRequest(({ status }) => status === 404),
    repeatedSend: new Set(sentIds).size < sentIds.length,
  };
}

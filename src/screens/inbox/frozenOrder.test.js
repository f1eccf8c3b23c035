import { buildConversation } from '../../testing/samples';
import { applyFrozenOrder, hasNewMessages } from './frozenOrder';

function buildRow(id, hour, overrides) {
  const time = `2026-01-01T${hour}:00:00.000Z`;
  return buildConversation({ id, lastMessageAt: time, lastInboundAt: time, ...overrides });
}

const FROZEN_ROWS = [buildRow('a', 12), buildRow('b', 11)];

function listShownIds(rows) {
  return applyFrozenOrder(rows, FROZEN_ROWS).rows.map(({ id }) => id);
}

test('a row with a new message keeps its index', () => {
  expect(listShownIds([buildRow('b', 13), buildRow('a', 12)])).toEqual(['a', 'b']);
});

test('a row that would enter above is not shown', () => {
  expect(listShownIds([buildRow('new', 13), ...FROZEN_ROWS])).toEqual(['a', 'b']);
});

test('the rows of a later page follow', () => {
  expect(listShownIds([...FROZEN_ROWS, buildRow('c', 10)])).toEqual(['a', 'b', 'c']);
});

test("a customer's message counts as new", () => {
  expect(hasNewMessages([buildRow('b', 13)], FROZEN_ROWS)).toBe(true);
});

test("a teammate's reply does not count as new", () => {
  expect(
    hasNewMessages([buildRow('b', 13, { lastInboundAt: FROZEN_ROWS[1].lastInboundAt })], FROZEN_ROWS),
  ).toBe(false);
});

import { buildMessage } from '../../testing/samples';
import { buildTimelineItems } from './timelineItems';

function buildTimestamp(minute) {
  return new Date(2026, 0, 5, 10, minute).toISOString();
}

/** The minute is also the message's id and sequence. */
function buildMessageAt(minute, overrides) {
  return buildMessage({
    id: `m${minute}`,
    createdSequence: minute,
    createdAt: buildTimestamp(minute),
    ...overrides,
  });
}

function buildNoteAt(minute) {
  return { id: `n${minute}`, createdAt: buildTimestamp(minute) };
}

function listKeys(input) {
  return buildTimelineItems(input).map(({ type, key }) => (type === 'day' ? 'day' : key));
}

function listGroupStarts(input) {
  return buildTimelineItems(input)
    .filter(({ isGroupStart }) => isGroupStart)
    .map(({ key }) => key);
}

test('messages of one sender within five minutes form a group', () => {
  const messages = [buildMessageAt(9), buildMessageAt(4), buildMessageAt(1)];

  expect(listGroupStarts({ messages })).toEqual(['m9', 'm1']);
});

test('two members never share a group', () => {
  const reply = { direction: 'out', senderType: 'member' };
  const messages = [
    buildMessageAt(2, { ...reply, senderMemberId: 'leo' }),
    buildMessageAt(1, { ...reply, senderMemberId: 'ana' }),
  ];

  expect(listGroupStarts({ messages })).toEqual(['m2', 'm1']);
});

test('a note lies between the messages around it and ends their group', () => {
  const input = { messages: [buildMessageAt(3), buildMessageAt(1)], notes: [buildNoteAt(4), buildNoteAt(2)] };

  expect(listKeys(input)).toEqual(['n4', 'm3', 'n2', 'm1', 'day']);
  expect(listGroupStarts(input)).toEqual(['m3', 'm1']);
});

test('a note older than the loaded messages is hidden until the last page has loaded', () => {
  const input = { messages: [buildMessageAt(3)], notes: [buildNoteAt(1)] };

  expect(listKeys({ ...input, hasOlderPage: true })).toEqual(['m3', 'day']);
  expect(listKeys({ ...input, hasOlderPage: false })).toEqual(['m3', 'n1', 'day']);
});

test('each day starts with a separator', () => {
  const messages = [buildMessageAt(1440), buildMessageAt(1)];

  expect(listKeys({ messages })).toEqual(['m1440', 'day', 'm1', 'day']);
});

test('the unread divider keeps its position when newer messages arrive', () => {
  const messages = [4, 3, 2, 1].map((minute) => buildMessageAt(minute));

  expect(listKeys({ messages, unreadRange: { count: 2, version: 3 } })).toEqual([
    'm4',
    'm3',
    'm2',
    'unread',
    'm1',
    'day',
  ]);
});

test.each([
  ['nothing is unread', 0],
  ['the first unread message has not loaded', 2],
])('there is no unread divider when %s', (description, count) => {
  expect(listKeys({ messages: [buildMessageAt(1)], unreadRange: { count, version: 1 } })).toEqual([
    'm1',
    'day',
  ]);
});

test.each([
  ['queued', ['m1', 'm2', 'day']],
  ['failed', ['m2', 'm1', 'day']],
])('a %s unsent message and a later reply are ordered as %j', (status, expectedKeys) => {
  const messages = [buildMessageAt(1, { isUnsent: true, status }), buildMessageAt(2)];

  expect(listKeys({ messages })).toEqual(expectedKeys);
});

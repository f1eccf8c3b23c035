import { findQuestion } from './findQuestion';

function buildMessages(...entries) {
  return entries
    .map(([senderType, body, second]) => ({
      id: body,
      senderType,
      body,
      createdAt: new Date(second * 1000).toISOString(),
    }))
    .reverse();
}

test('the fragments before an answer are joined, and later messages are left out', () => {
  const messages = buildMessages(
    ['contact', 'Is there', 1],
    ['contact', 'parking?', 2],
    ['assistant', 'Yes', 4],
    ['contact', 'Thanks', 9],
  );

  expect(findQuestion(messages, 'Yes')).toBe('Is there parking?');
});

test('a message from minutes earlier is not part of the question', () => {
  expect(findQuestion(buildMessages(['contact', 'Thanks', 1], ['contact', 'Showers?', 300]))).toBe(
    'Showers?',
  );
});

test('a conversation without an inbound message has no question', () => {
  expect(findQuestion(buildMessages(['member', 'Welcome', 1]))).toBe('');
});

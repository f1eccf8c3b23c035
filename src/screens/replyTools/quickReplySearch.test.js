import { filterQuickReplies, getSlashQuery, insertQuickReply } from './quickReplySearch';

test.each([
  ['/', ''],
  ['Hi Maya! /park', 'park'],
  ['Tuesday and/or', null],
  ['https://example.com/', null],
  ['/park ', null],
])('the slash query of %j is %j', (draft, expectedQuery) => {
  expect(getSlashQuery(draft)).toBe(expectedQuery);
});

test.each([
  ['', 'It costs $1.'],
  ['/pri', 'It costs $1.'],
  ['Hi!\n/pri', 'Hi!\nIt costs $1.'],
  ['Hi!', 'Hi! It costs $1.'],
])('a quick reply inserted into %j gives %j', (draft, expectedDraft) => {
  expect(insertQuickReply(draft, 'It costs $1.')).toBe(expectedDraft);
});

test('a shortcut match sorts before a text match, whatever the case and accents', () => {
  const quickReplies = [
    { shortcut: 'after', body: 'There is a cafe next door.' },
    { shortcut: 'café', body: 'Coffee is free.' },
    { shortcut: 'hours', body: 'We open at 7.' },
  ];

  expect(filterQuickReplies(quickReplies, '/CAFE').map(({ shortcut }) => shortcut)).toEqual([
    'café',
    'after',
  ]);
});

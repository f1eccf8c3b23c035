import { emojisByCategory } from 'rn-emoji-keyboard';

import { removeLastGrapheme, searchEmojis } from './emojis';

const listMatches = (query) => searchEmojis(query).map(({ emoji }) => emoji);

test('a search matches the start of each word, in any letter case and order', () => {
  expect(listMatches(' UP thumb')).toEqual(['👍']);
});

test('a match by keyword follows the matches by name', () => {
  const matches = listMatches('party');

  expect(matches.indexOf('🎈')).toBeGreaterThan(matches.indexOf('🎉'));
});

test('removeLastGrapheme removes each emoji of the panel whole', () => {
  const emojis = emojisByCategory.flatMap(({ data }) => data.map(({ emoji }) => emoji));

  expect(emojis.filter((emoji) => removeLastGrapheme(emoji + emoji) !== emoji)).toEqual([]);
});

test.each([
  ['Hi 👍🏽', 'Hi '],
  ['Cafe\u0301', 'Caf'],
  ['Hi\n', 'Hi'],
  ['', ''],
])('removeLastGrapheme turns %j into %j', (text, expectedText) => {
  expect(removeLastGrapheme(text)).toBe(expectedText);
});

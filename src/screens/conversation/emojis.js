import { emojisByCategory } from 'rn-emoji-keyboard';

const MAX_RESULT_COUNT = 60;
// A flag, or a character with its marks, skin tone, tags and joined characters. Hermes has no Intl.Segmenter.
const GRAPHEME_PATTERN =
  /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:[\p{M}\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d[^]?)*/gu;

const ALL_EMOJIS = emojisByCategory.flatMap(({ data }) => data);

/** Each list of this module has entries of `{emoji, name, keywords}`. */
export function listCategoryEmojis(categoryTitle) {
  return emojisByCategory.find(({ title }) => title === categoryTitle).data;
}

/** The entries of `characters`, in their order. */
export function findEmojis(characters) {
  return characters.flatMap((character) => ALL_EMOJIS.find(({ emoji }) => emoji === character) ?? []);
}

/** The entries in which each word of `query` starts a word: matches by name first, then by keyword. */
export function searchEmojis(query) {
  const prefixes = query.toLowerCase().split(/\s+/).filter(Boolean);
  function matchesQuery(text) {
    const words = ` ${text.toLowerCase().replace(/[_-]/g, ' ')}`;
    return prefixes.every((prefix) => words.includes(` ${prefix}`));
  }
  const nameMatches = ALL_EMOJIS.filter(({ name }) => matchesQuery(name));
  const keywordMatches = ALL_EMOJIS.filter(({ name, keywords = [] }) =>
    matchesQuery([name, ...keywords].join(' ')),
  );
  return [...new Set([...nameMatches, ...keywordMatches])].slice(0, MAX_RESULT_COUNT);
}

export function removeLastGrapheme(text) {
  return (text.match(GRAPHEME_PATTERN) ?? []).slice(0, -1).join('');
}

import { isBlank } from './textValidation';

test.each([
  ['nothing', ''],
  ['whitespace', ' \n\u00a0'],
  ['zero-width characters', '\u200b\u200d\u2060\ufeff'],
  ['a variation selector', '\ufe0f'],
  ['a Hangul filler', '\u3164'],
])('a text of %s is blank', (description, text) => {
  expect(isBlank(text)).toBe(true);
});

test.each(['\u200b.', '👩‍👧', 'نعم', '0'])('%s is not blank', (text) => {
  expect(isBlank(text)).toBe(false);
});

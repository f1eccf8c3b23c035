import { getInitials } from './names';

test.each([
  ['maria da silva 🌸', 'MS'],
  ['Ana (mum)', 'AM'],
  ['ليلى حداد', 'ل'],
  [' 🌸🌸', '🌸'],
  ['', ''],
])('the initials of %j are %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

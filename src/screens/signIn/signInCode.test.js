import { parseCodeInput } from './signInCode';

test.each([
  ['a typed digit is appended', '12', '123', '123'],
  ['spaces in a pasted code are dropped', '', '123 456', '123456'],
  ['a seventh digit is ignored', '123456', '1234567', '123456'],
  ['a code pasted after typed digits replaces them', '12', '12654 321', '654321'],
  ['a code pasted after a whole code replaces it', '123456', '123456654321', '654321'],
])('%s', (description, previousCode, text, expectedCode) => {
  expect(parseCodeInput(text, previousCode)).toBe(expectedCode);
});

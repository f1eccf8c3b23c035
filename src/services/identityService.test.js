import { parseSignInLink } from './identityService';

test.each([
  [
    'foyer://sign-in?email=ana%2Bwork%40example.com&code=012345',
    { email: 'ana+work@example.com', code: '012345' },
  ],
  ['exp://192.0.2.1:8004/--/sign-in?email=ana%40example.com', { email: 'ana@example.com', code: null }],
  ['foyer://oauth?code=abc&email=ana%40example.com', null],
  ['foyer://sign-in?code=012345', null],
  [null, null],
])('parseSignInLink(%s)', (url, expected) => {
  expect(parseSignInLink(url)).toEqual(expected);
});

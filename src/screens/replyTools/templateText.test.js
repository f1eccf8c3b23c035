import {
  appendVariable,
  fillTemplate,
  getTemplateTextError,
  getVariableContext,
  parseLanguageCode,
  summarizeTemplate,
} from './templateText';

test.each(['Tue\n18:00', 'Tue\t18:00', 'Tue     18:00', ' Tue 18:00 '])(
  'the preview collapses the whitespace of %j',
  (value) => {
    expect(fillTemplate('On {{1}}.', [value])).toBe('On Tue 18:00.');
  },
);

test('a blank variable keeps its placeholder', () => {
  expect(fillTemplate('Hi {{1}}, {{2}}.', ['Maya', ' '])).toBe('Hi Maya, {{2}}.');
});

test('a value that looks like a placeholder or a replacement pattern stays text', () => {
  expect(fillTemplate('{{1}} {{2}} {{1}}', ['{{2}}', '$&'])).toBe('{{2}} $& {{2}}');
});

test('the context of a variable is the words before it', () => {
  expect(getVariableContext('Hi {{1}}, your next class is on {{2}}.', 2)).toBe('class is on …');
});

test('an added variable takes the next number', () => {
  expect(appendVariable('Hi {{1}}, see you on')).toBe('Hi {{1}}, see you on {{2}}');
});

test.each([
  [' ', /Write the message/],
  ['\u200b', /Write the message/],
  ['Hi {{name}}', /number in double braces/],
  ['Hi {{1}', /number in double braces/],
  ['Hi {{2}}', /without skipping/],
  ['Hi {{11}}', /10 variables/],
  ['a'.repeat(1025), /1,024 characters/],
])('invalid template text %# names its cause', (bodyText, expectedError) => {
  expect(getTemplateTextError(bodyText)).toMatch(expectedError);
});

test.each([
  [' EN ', 'en'],
  ['pt-br', 'pt_BR'],
  ['English', null],
])('language %j is read as %j', (text, expectedCode) => {
  expect(parseLanguageCode(text)).toBe(expectedCode);
});

test('a summary is one line with a blank for each variable', () => {
  expect(summarizeTemplate('Hi {{1}},\nsee you on {{2}}.')).toBe('Hi ___, see you on ___.');
});

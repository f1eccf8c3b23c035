import { findNameRange, findPhoneRange, matchesConversation, parseSearchQuery } from './search';

function isMatch(input, contactName, contactPhone = '+447700900123') {
  return matchesConversation({ contactName, contactPhone }, parseSearchQuery(input));
}

test.each([
  ['TOMAS', 'Tomás Ferreira'],
  ['tomás', 'Tomas Ferreira'],
  ['  maya   lind ', 'Maya Lindqvist'],
  ['soren', 'Søren Holm'],
  ['strauss', 'Eva Strauß'],
  ['o’connor', "Liam O'Connor"],
  ['ليلى', 'ليلى حداد'],
])('the query %j matches the name %j', (input, name) => {
  expect(isMatch(input, name)).toBe(true);
});

test.each([
  '900 123',
  '(7700) 900-123',
  '+44 7700',
  '0044 7700',
  '07700 900123',
  '+44 (0)7700',
  '٩٠٠١٢٣',
  'Tel:+447700900123',
  'tel:%2B44%207700900123',
  '\u2066+44 7700 900123\u2069',
])('the query %j matches +447700900123', (input) => {
  expect(isMatch(input, 'Maya')).toBe(true);
});

test.each(['room 7', '.*', '(', '555'])('the query %j matches neither the name nor the number', (input) => {
  expect(isMatch(input, 'Maya')).toBe(false);
});

test('a blank query is no search', () => {
  expect(parseSearchQuery('   ')).toBeNull();
});

test('the name range is in the original text when folding changes its length', () => {
  expect(findNameRange('Strauß Eva', parseSearchQuery('eva'))).toEqual([7, 10]);
});

test('the phone range spans the spaces of the formatted number', () => {
  expect(findPhoneRange('+44 7700 900123', parseSearchQuery('00900'))).toEqual([6, 12]);
});

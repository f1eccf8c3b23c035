import { buildChanges, buildFormValues, validateFieldName, validateFieldValue } from './contactValues';

const INITIAL_VALUES = buildFormValues({
  name: 'Maya Lindqvist',
  phone: '+447700900123',
  email: 'maya@example.com',
  customFields: { Prefers: 'Evenings', Goal: 'Strength' },
});
const [GOAL, PREFERS] = INITIAL_VALUES.customFields;

test.each([
  ['nothing', {}, {}],
  ['surrounding spaces', { name: ' Maya Lindqvist ' }, {}],
  ['a blank row', { customFields: [GOAL, PREFERS, { name: ' ', value: '' }] }, {}],
  ['a cleared e-mail', { email: '' }, { email: '' }],
  [
    'a new value',
    { customFields: [{ ...GOAL, value: 'Posture' }, PREFERS] },
    { customFields: { Goal: 'Posture' } },
  ],
  ['a removed field', { customFields: [PREFERS] }, { customFields: { Goal: null } }],
  [
    'a renamed field',
    { customFields: [{ ...GOAL, name: 'constructor' }, PREFERS] },
    { customFields: { Goal: null, constructor: 'Strength' } },
  ],
])('the request holds only what changed: %s', (description, edits, expectedChanges) => {
  expect(buildChanges(INITIAL_VALUES, { ...INITIAL_VALUES, ...edits })).toEqual(expectedChanges);
});

test('a field name that repeats an earlier one in any case is invalid', () => {
  const rows = [GOAL, { name: ' goal', value: 'Posture' }];

  expect(validateFieldName(rows, 0)).toBe(true);
  expect(validateFieldName(rows, 1)).toMatch('already a field');
});

test('a half-filled row is invalid', () => {
  expect(validateFieldName([{ name: '', value: 'Posture' }], 0)).toMatch('name');
  expect(validateFieldValue({ name: 'Goal', value: ' ' })).toMatch('Enter a value');
});

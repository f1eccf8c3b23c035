import { formatPauseLabel } from './pauseLabel';

const NOW = new Date(2026, 0, 5, 9, 35).getTime();

test('a pause that ends today shows only its time', () => {
  expect(formatPauseLabel(new Date(2026, 0, 5, 10, 35).getTime(), NOW)).toMatch(/^Paused until 10:35/);
});

test('a pause that ends on another day shows that day', () => {
  expect(formatPauseLabel(new Date(2026, 0, 6, 10, 35).getTime(), NOW)).toMatch(/^Paused until \D+ 10:35/);
});

test('an indefinite pause shows no time', () => {
  expect(formatPauseLabel(Date.parse('9999-01-01T00:00:00.000Z'), NOW)).toBe('Paused');
});

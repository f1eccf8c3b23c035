import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { ThemeProvider } from '../theme/ThemeProvider';
import { TextField } from './TextField';

const { announceForAccessibilityWithOptions } = AccessibilityInfo;

function TestField({ error }) {
  return (
    <ThemeProvider themeName="light">
      <TextField label="Note" error={error} />
    </ThemeProvider>
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  announceForAccessibilityWithOptions.mockClear();
});

test('the last of several quick errors is announced on iOS, and left to the live region on Android', () => {
  render(<TestField error="Remove 1." />);

  screen.rerender(<TestField error="Remove 2." />);
  jest.advanceTimersByTime(1000);

  const messages = announceForAccessibilityWithOptions.mock.calls.map(([message]) => message);
  expect(messages).toEqual(Platform.select({ ios: ['Remove 2.'], android: [] }));
});

test('a screen reader reads the error with its field', () => {
  render(<TestField error="Write a note." />);

  expect(screen.getByLabelText('Note')).toHaveProp('accessibilityHint', 'Write a note.');
});

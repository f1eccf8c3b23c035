import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { navigationRef } from '../navigation/navigationRef';
import { OverlayProviders } from '../navigation/OverlayProviders';
import { ThemeProvider } from '../theme/ThemeProvider';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';

const Stack = createNativeStackNavigator();
const onClose = jest.fn();

function TestApp({ isOpen, hasSheet = true }) {
  return (
    <GestureHandlerRootView>
      <ThemeProvider themeName="light">
        <NavigationContainer ref={navigationRef}>
          <OverlayProviders>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="First">
                {() => (
                  <>
                    <Text>First screen</Text>
                    {hasSheet && (
                      <Sheet isOpen={isOpen} title="Notes" onClose={onClose}>
                        <TextField label="Note" />
                      </Sheet>
                    )}
                  </>
                )}
              </Stack.Screen>
              <Stack.Screen name="Second">{() => <Text>Second screen</Text>}</Stack.Screen>
            </Stack.Navigator>
          </OverlayProviders>
        </NavigationContainer>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

const finishAnimations = () => act(() => jest.advanceTimersByTimeAsync(500));
const queryField = (options) => screen.queryByLabelText('Note', options);

beforeEach(() => {
  jest.useFakeTimers();
  onClose.mockClear();
  render(<TestApp isOpen />);
});
afterEach(() => jest.clearAllTimers());

test('a sheet that closes before its first layout unmounts, and can open again', async () => {
  screen.rerender(<TestApp isOpen={false} />);
  await finishAnimations();
  expect(queryField({ includeHiddenElements: true })).toBeNull();

  screen.rerender(<TestApp isOpen />);
  await finishAnimations();

  expect(queryField()).toBeOnTheScreen();
});

test('a sheet that reopens while it closes stays open, with new content', async () => {
  const firstField = queryField();

  screen.rerender(<TestApp isOpen={false} />);
  screen.rerender(<TestApp isOpen />);
  await finishAnimations();

  expect(queryField()).toBeOnTheScreen();
  expect(firstField).not.toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test('a sheet that is unmounted while open uncovers the screen', () => {
  screen.rerender(<TestApp isOpen hasSheet={false} />);

  expect(queryField({ includeHiddenElements: true })).toBeNull();
  expect(screen.getByText('First screen')).toBeOnTheScreen();
});

test('a sheet is hidden while another screen is on top, and returns with the same content', async () => {
  const field = queryField();

  act(() => navigationRef.navigate('Second'));
  await finishAnimations();
  expect(queryField()).toBeNull();
  expect(screen.getByText('Second screen')).toBeOnTheScreen();

  act(() => navigationRef.goBack());
  await finishAnimations();
  expect(queryField() === field).toBe(true);
});

test('a screen reader skips the screen behind a sheet', () => {
  expect(screen.queryByText('First screen')).toBeNull();
});

test("VoiceOver's escape gesture closes a sheet", () => {
  fireEvent(screen.getByRole('heading', { name: 'Notes' }), 'accessibilityEscape');

  expect(onClose).toHaveBeenCalledTimes(1);
});

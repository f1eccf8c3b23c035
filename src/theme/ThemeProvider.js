import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { darkTheme, lightTheme } from './themes';

/** `themeName` is 'system', 'light' or 'dark'. */
export function ThemeProvider({ themeName, children }) {
  const systemScheme = useColorScheme();
  const isDark = (themeName === 'system' ? systemScheme : themeName) === 'dark';
  const theme = isDark ? darkTheme : lightTheme;

  // Native views follow this: the keyboard, pickers, share sheets and text menus.
  useEffect(() => {
    Appearance.setColorScheme(themeName === 'system' ? 'unspecified' : themeName);
  }, [themeName]);

  // The root view shows behind screen transitions and the keyboard's rounded corners.
  useEffect(() => {
    setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <PaperProvider theme={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}

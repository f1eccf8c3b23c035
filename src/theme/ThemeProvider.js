import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { darkTheme, lightTheme } from './themes';

/** `themeName` is 'system', 'light' or 'dark'. */
export function ThemeProvider({ themeName, children }) {
  const systemScheme = useColorScheme();
  const isDark = (themeName === 'system' ? systemScheme : themeName) === 'dark';

  return (
    <PaperProvider theme={isDark ? darkTheme : lightTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}

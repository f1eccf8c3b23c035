import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';

import { ServicesContext } from './services/ServicesContext';
import { selectThemeName } from './store/preferences/slice';
import { ThemeProvider } from './theme/ThemeProvider';

function PreferredThemeProvider({ children }) {
  return <ThemeProvider themeName={useSelector(selectThemeName)}>{children}</ThemeProvider>;
}

export function AppProviders({ store, services, children }) {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <PreferredThemeProvider>{children}</PreferredThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}

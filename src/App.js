import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useSelector } from 'react-redux';

import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import { createStore } from './store/createStore';
import { selectIsSessionRestored } from './store/session/selectors';
import { FONT_ASSETS } from './theme/typography';

/** The splash screen stays until the fonts and the stored session are loaded. */
function AppContent() {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isSessionRestored = useSelector(selectIsSessionRestored);
  if (!isSessionRestored || !(areFontsLoaded || fontError)) return null;
  return <RootNavigator onReady={SplashScreen.hide} />;
}

/** Returns the root component. `services` has the shape of `createDeviceServices`' result. */
export function createApp(services) {
  SplashScreen.preventAutoHideAsync();
  const store = createStore(services);

  return function App() {
    return (
      <AppProviders store={store} services={services}>
        <AppContent />
      </AppProviders>
    );
  };
}

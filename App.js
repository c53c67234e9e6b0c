import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary, ToastHost } from './components';
import { FONT_ASSETS } from './constants/fonts';
import { ServicesContext } from './context/ServicesContext';
import { SessionProvider } from './context/SessionProvider';
import { RootNavigator } from './navigation/RootNavigator';

// RootNavigator hides it once the stored session is open.
SplashScreen.preventAutoHideAsync();

/**
 * @param props.services The device services; see `device/index.js`.
 * @param {string} props.apiUrl
 */
export function App({ services, apiUrl }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  function handleRenderError(error) {
    services.crashReporter.recordError(error);
    SplashScreen.hide();
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <SessionProvider apiUrl={apiUrl}>
              <StatusBar style="light" />
              <ErrorBoundary onError={handleRenderError}>
                {(areFontsLoaded || fontError) && <RootNavigator />}
              </ErrorBoundary>
              <ToastHost />
            </SessionProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

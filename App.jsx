import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import RootNavigator from './app/navigation/RootNavigator';
import ErrorBoundary from './components/ErrorBoundary';
import FailureScreen from './components/FailureScreen';
import { AppProvider, openApplication } from './context/AppProvider';
import { ThemeProvider } from './context/ThemeContext';

/**
 * The whole app.
 * @param {object} platform The entry point's adapters for everything native.
 * @param {import('react').ReactNode} [children] Rendered beside the screens, inside the providers.
 */
export default function App({ platform, children }) {
  const [{ application, error }, setLaunch] = useState({});
  const { hideSplashScreen } = platform.system;

  useEffect(() => {
    openApplication(platform).then(
      (openedApplication) => setLaunch({ application: openedApplication }),
      (launchError) => {
        console.error(launchError);
        setLaunch({ error: launchError });
      },
    );
  }, [platform]);

  useEffect(() => {
    if (application || error) hideSplashScreen();
  }, [application, error, hideSplashScreen]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider>
            <StatusBar style="auto" />
            {error && (
              <FailureScreen title="Your log didn’t open" error={error} platform={platform} />
            )}
            {application && (
              <ErrorBoundary platform={platform}>
                <AppProvider application={application}>
                  <RootNavigator />
                  {children}
                </AppProvider>
              </ErrorBoundary>
            )}
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

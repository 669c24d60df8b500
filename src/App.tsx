import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ConfirmationProvider, ToastHost } from './components/overlay';
import { AppNavigation } from './navigation/AppNavigation';
import type { Platform } from './platform/Platform';
import { CrashScreen } from './screens/Crash/CrashScreen';
import type { Services } from './services/createServices';
import { ServicesProvider } from './services/ServicesProvider';

interface AppProps {
  platform: Platform;
  /** Receives the services each time they start. */
  onStart?: (services: Services) => void;
}

export function App({ platform, onStart }: AppProps): ReactElement {
  const [hasCrashed, setHasCrashed] = useState(false);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ErrorBoundary
            renderFallback={retry => (
              <CrashScreen
                locale={platform.locale}
                onRestart={() => {
                  setHasCrashed(true);
                  retry();
                }}
              />
            )}
          >
            <ServicesProvider platform={platform} onStart={onStart}>
              <ConfirmationProvider>
                <AppNavigation ignoresInitialUrl={hasCrashed} />
              </ConfirmationProvider>
              <ToastHost />
            </ServicesProvider>
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

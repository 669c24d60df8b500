import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ConfirmationProvider, ToastHost } from './components/overlay';
import { AppNavigation } from './navigation/AppNavigation';
import type { Platform } from './platform/Platform';
import { CrashScreen } from './screens/Crash/CrashScreen';
import { DeletionToast } from './screens/DeleteAll/DeletionToast';
import type { Services } from './services/createServices';
import { ServicesProvider } from './services/ServicesProvider';

interface AppProps {
  platform: Platform;
  /** Receives the services each time they start. */
  onStart?: (services: Services) => void;
}

/** Each launch has its own services and screens. */
interface Launch {
  index: number;
  cause: 'start' | 'crash' | 'deletion';
}

export function App({ platform, onStart }: AppProps): ReactElement {
  const [launch, setLaunch] = useState<Launch>({ index: 0, cause: 'start' });

  function restartApp(cause: Launch['cause']): void {
    setLaunch({ index: launch.index + 1, cause });
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ErrorBoundary
            renderFallback={retry => (
              <CrashScreen
                locale={platform.locale}
                onRestart={() => {
                  restartApp('crash');
                  retry();
                }}
              />
            )}
          >
            <ServicesProvider
              key={launch.index}
              platform={platform}
              onStart={onStart}
              onErase={() => restartApp('deletion')}
            >
              <ConfirmationProvider>
                <AppNavigation ignoresInitialUrl={launch.cause !== 'start'} />
              </ConfirmationProvider>
              <ToastHost />
              {launch.cause === 'deletion' && <DeletionToast />}
            </ServicesProvider>
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

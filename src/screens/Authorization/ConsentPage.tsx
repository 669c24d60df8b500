import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { AuthorizationWebViewProps } from '../../platform/webView/AuthorizationWebViewProps';
import { useServices } from '../../services/ServicesContext';
import { createStylesHook } from '../../theme';
import { HostLabel } from './HostLabel';

interface ConsentPageProps extends Omit<
  AuthorizationWebViewProps,
  'onLoadEnd'
> {
  /** Covers the page until it has loaded. */
  loadingView: ReactNode;
}

export function ConsentPage({
  url,
  onNavigate,
  onLoadError,
  loadingView,
}: ConsentPageProps): ReactElement {
  const { AuthorizationWebView } = useServices().platform;
  const styles = useStyles();
  const [currentUrl, setCurrentUrl] = useState(url);
  const [isLoaded, setIsLoaded] = useState(false);

  function handleNavigation(nextUrl: string): void {
    setCurrentUrl(nextUrl);
    onNavigate(nextUrl);
  }

  return (
    // The iOS web view avoids the keyboard by itself.
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      enabled={Platform.OS === 'android'}
      style={styles.container}
    >
      <HostLabel url={currentUrl} />
      <SafeAreaView edges={['bottom']} style={styles.page}>
        <AuthorizationWebView
          url={url}
          onNavigate={handleNavigation}
          onLoadEnd={() => setIsLoaded(true)}
          onLoadError={onLoadError}
        />
      </SafeAreaView>
      {!isLoaded && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          {loadingView}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { flex: 1 },
  page: { flex: 1, borderTopColor: colors.border, borderTopWidth: 1 },
  cover: { backgroundColor: colors.background },
}));

import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { AuthorizationWebViewProps } from './AuthorizationWebViewProps';

const MIN_SERVER_ERROR_STATUS = 500;

export function NativeAuthorizationWebView({
  url,
  onNavigate,
  onLoadEnd,
  onLoadError,
}: AuthorizationWebViewProps): ReactElement {
  return (
    <WebView
      incognito
      source={{ uri: url }}
      // Not `onShouldStartLoadWithRequest`: Android skips it for form posts
      // and cannot tell its frames from the top-level page.
      onNavigationStateChange={navigation => onNavigate(navigation.url)}
      onLoad={() => onLoadEnd()}
      onError={() => onLoadError()}
      onHttpError={({ nativeEvent }) => {
        // A 4xx page can be the sign-in form with "Wrong password".
        if (nativeEvent.statusCode >= MIN_SERVER_ERROR_STATUS) {
          onLoadError();
        }
      }}
      onContentProcessDidTerminate={() => onLoadError()}
      onRenderProcessGone={() => onLoadError()}
    />
  );
}

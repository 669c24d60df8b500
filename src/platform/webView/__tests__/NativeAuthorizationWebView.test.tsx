import { act, render, screen } from '@testing-library/react-native';
import { NativeAuthorizationWebView } from '../NativeAuthorizationWebView';

// The library's JavaScript runs; only its native module and native view are replaced.
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({}));
jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => ({
  __esModule: true,
  default: 'RNCWebView',
}));

const CONSENT_URL = 'https://scale.example/authorize';

function renderWebView() {
  const handlers = {
    onNavigate: jest.fn(),
    onLoadEnd: jest.fn(),
    onLoadError: jest.fn(),
  };
  render(<NativeAuthorizationWebView url={CONSENT_URL} {...handlers} />);
  return handlers;
}

function getNativeProps() {
  return screen.UNSAFE_getByType('RNCWebView').props;
}

function emitNativeEvent(name: string, nativeEvent: object) {
  act(() =>
    getNativeProps()[name]({
      nativeEvent,
      persist: () => {},
      isDefaultPrevented: () => false,
    }),
  );
}

it('opens the URL without the cookies of earlier sign-ins', () => {
  renderWebView();

  expect(getNativeProps()).toMatchObject({
    incognito: true,
    newSource: { uri: CONSENT_URL },
  });
});

it('reports a redirect before its page has loaded', () => {
  const { onNavigate } = renderWebView();

  emitNativeEvent('onLoadingStart', { url: 'https://api.example/cb?code=1' });

  expect(onNavigate).toHaveBeenCalledWith('https://api.example/cb?code=1');
});

it('reports a loaded page', () => {
  const { onLoadEnd } = renderWebView();

  emitNativeEvent('onLoadingFinish', { url: CONSENT_URL });

  expect(onLoadEnd).toHaveBeenCalledTimes(1);
});

it.each([
  ['onLoadingError', { code: -1009, description: 'Offline' }],
  ['onHttpError', { statusCode: 503 }],
  ['onContentProcessDidTerminate', {}],
])('reports %s as a load error', (name, nativeEvent) => {
  const { onLoadError } = renderWebView();

  emitNativeEvent(name, nativeEvent);

  expect(onLoadError).toHaveBeenCalledTimes(1);
});

it('keeps showing a sign-in form that is served with status 401', () => {
  const { onLoadError } = renderWebView();

  emitNativeEvent('onHttpError', { statusCode: 401 });

  expect(onLoadError).not.toHaveBeenCalled();
});

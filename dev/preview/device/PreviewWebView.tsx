import { useEffect, useRef, type ReactElement } from 'react';
import type { AuthorizationWebViewProps } from '../../../src/platform/webView/AuthorizationWebViewProps';

const IFRAME_STYLE = { flex: 1, width: '100%', border: 0 };

/** A cross-origin iframe hides its URL, so the fake consent page posts its redirect instead. */
export function PreviewWebView({
  url,
  onNavigate,
  onLoadEnd,
}: AuthorizationWebViewProps): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent): void {
      if (
        source === iframeRef.current?.contentWindow &&
        data?.type === 'navigate'
      ) {
        onNavigate(data.url);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onNavigate]);

  return (
    <iframe
      ref={iframeRef}
      title="Web view"
      src={url}
      sandbox="allow-forms allow-scripts"
      onLoad={onLoadEnd}
      style={IFRAME_STYLE}
    />
  );
}

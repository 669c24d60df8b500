/** An incognito web view for a service's consent page. */
export interface AuthorizationWebViewProps {
  url: string;
  /** Called with each top-level URL, possibly more than once for the same URL. */
  onNavigate: (url: string) => void;
  onLoadEnd: () => void;
  onLoadError: () => void;
}

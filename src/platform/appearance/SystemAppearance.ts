/** Styles what the system draws for the app: its bars, pickers, prompts and share sheet. */
export interface SystemAppearance {
  setScheme(scheme: 'light' | 'dark' | 'system'): void;
}

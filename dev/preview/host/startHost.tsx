import { ThemeProvider } from '../../../src/theme';
import { renderRoot } from '../renderRoot';
import { HostPage } from './HostPage';

/** Shows the app in a device frame, with the dev panel beside it. */
export function startHost(): void {
  renderRoot(
    <ThemeProvider appearance="system">
      <HostPage />
    </ThemeProvider>,
  );
}

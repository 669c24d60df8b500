import { useState, type ReactElement } from 'react';
import { ScrollScreen } from '../../components/layout';
import { Button, StateMessage } from '../../components/ui';
import { createI18n, resolveLanguage } from '../../i18n/createI18n';
import type { DeviceLocale } from '../../platform/locale/DeviceLocale';
import { ThemeProvider } from '../../theme';

interface CrashScreenProps {
  locale: DeviceLocale;
  onRestart: () => void;
}

/** Uses the device's language and appearance, since the services may be what failed. */
export function CrashScreen({
  locale,
  onRestart,
}: CrashScreenProps): ReactElement {
  const [{ t }] = useState(() =>
    createI18n(resolveLanguage('system', locale.getSettings().languageCodes)),
  );
  return (
    <ThemeProvider appearance="system">
      <ScrollScreen>
        <StateMessage
          icon="triangle-exclamation"
          color="warning"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
        >
          <Button label={t('common.crash.action')} onPress={onRestart} />
        </StateMessage>
      </ScrollScreen>
    </ThemeProvider>
  );
}

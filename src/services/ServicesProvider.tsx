import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';
import type { Platform } from '../platform/Platform';
import { ThemeProvider } from '../theme';
import { createServices, startServices, type Services } from './createServices';
import { ServicesContext } from './ServicesContext';

interface ServicesProviderProps {
  platform: Platform;
  onStart?: (services: Services) => void;
  /** The instance still holds the erased data in memory, so it must be replaced. */
  onErase: () => void;
  children: ReactNode;
}

/** Runs one instance of the services, and provides its language and theme. */
export function ServicesProvider({
  platform,
  onStart,
  onErase,
  children,
}: ServicesProviderProps): ReactElement {
  const [services] = useState(() => createServices(platform));
  const { appearance } = useStore(services.preferences.store);

  useEffect(() => startServices(services), [services]);
  useEffect(() => {
    platform.appearance.setScheme(appearance);
  }, [appearance, platform]);
  useEffect(
    () => services.erasableStorage.onErase(onErase),
    [onErase, services],
  );
  useEffect(() => {
    onStart?.(services);
  }, [onStart, services]);

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={services.localization.i18n}>
        <ThemeProvider appearance={appearance}>{children}</ThemeProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}

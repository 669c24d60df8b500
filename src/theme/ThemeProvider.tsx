import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeContext } from './ThemeContext';
import { DARK_THEME, LIGHT_THEME, type Theme } from './themes';

interface ThemeProviderProps {
  appearance: Theme['scheme'] | 'system';
  children: ReactNode;
}

export function ThemeProvider({
  appearance,
  children,
}: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const isDark =
    (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      {children}
    </ThemeContext>
  );
}

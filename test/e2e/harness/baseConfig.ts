import { fileURLToPath } from 'node:url';
import { defineConfig } from '@playwright/test';
import { SCREEN_SIZES } from '../../../dev/preview/screenSizes';
import { findChromiumPath } from './chromium';

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

export const baseConfig = defineConfig({
  globalSetup: resolvePath('./globalSetup.ts'),
  outputDir: resolvePath('../../../test-results'),
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: SCREEN_SIZES.phone,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
    },
  },
});

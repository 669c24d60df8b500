import { defineConfig } from '@playwright/test';
import { baseConfig } from '../../test/e2e/harness/baseConfig';
import { SCREEN_SIZES } from '../preview/screenSizes';

export default defineConfig(baseConfig, {
  testMatch: '*.screenshots.ts',
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'small', use: { viewport: SCREEN_SIZES.smallPhone } },
    {
      name: 'tablet',
      use: { viewport: SCREEN_SIZES.tablet, deviceScaleFactor: 1.5 },
    },
    { name: 'german', use: { locale: 'de-DE' } },
  ],
});

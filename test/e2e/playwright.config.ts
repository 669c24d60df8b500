import { defineConfig } from '@playwright/test';
import { baseConfig } from './harness/baseConfig';

export default defineConfig(baseConfig, {
  testDir: '..',
  testMatch: '*.spec.ts',
});

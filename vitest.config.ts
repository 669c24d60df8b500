import { defineConfig } from 'vitest/config';

// Vitest runs what needs Node; Jest runs what needs the React Native renderer.
export default defineConfig({
  test: {
    globals: true,
    include: ['{core,server,dev,test}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'test/e2e/**'],
    // Keeps the test servers' pools within PostgreSQL's default 100 connections.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});

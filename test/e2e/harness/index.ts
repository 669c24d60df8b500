export { expect } from '@playwright/test';
export type { Device } from './Device';
export { test, type DeviceOptions } from './fixtures';
export { reloadHostPage } from './reloadHostPage';

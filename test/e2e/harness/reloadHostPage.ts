import type { Page } from '@playwright/test';

/** Waits for the device's storage first, because a reload aborts unfinished IndexedDB writes. */
export async function reloadHostPage(page: Page): Promise<void> {
  const [deviceFrame] = page.mainFrame().childFrames();
  await deviceFrame.evaluate(() => window.previewDevice?.flushStorage());
  await page.reload();
}

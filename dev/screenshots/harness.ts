import { mkdir, writeFile } from 'node:fs/promises';
import { basename } from 'node:path';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { createI18n, type Language } from '../../src/i18n/createI18n';
import { test as deviceTest, type Device } from '../../test/e2e/harness';

const OUTPUT_DIRECTORY = new URL('../../screenshots/', import.meta.url);
// Bounds the wait for a screen that never stops moving, such as a loading state.
const MAX_CAPTURE_COUNT = 8;

interface ScreenshotFixtures {
  language: Language;
  /** Translates into the variant's language, to find controls by their labels. */
  t: TFunction;
  /** Writes screenshots/<feature>/<name>.<variant>.png. */
  saveScreenshot(device: Device, name: string): Promise<void>;
}

/** Captures until two consecutive images are equal, so that layout and animations are over. */
async function captureStableImage(page: Page): Promise<Buffer> {
  let previousImage: Buffer = Buffer.alloc(0);
  for (let count = 0; count < MAX_CAPTURE_COUNT; count += 1) {
    const image = await page.screenshot({ animations: 'disabled' });
    if (image.equals(previousImage)) {
      break;
    }
    previousImage = image;
  }
  return previousImage;
}

export const test = deviceTest.extend<ScreenshotFixtures>({
  language: ({ locale }, provide) => provide(locale === 'de-DE' ? 'de' : 'en'),

  t: ({ language }, provide) => provide(createI18n(language).t),

  openDevice: ({ openDevice, language }, provide) =>
    provide(options =>
      openDevice({
        dataSet: language === 'de' ? 'stress' : 'sample',
        ...options,
      }),
    ),

  saveScreenshot: ({}, provide, { file, project }) =>
    provide(async ({ page }, name) => {
      const directory = new URL(
        `${basename(file, '.screenshots.ts')}/`,
        OUTPUT_DIRECTORY,
      );
      await mkdir(directory, { recursive: true });
      await writeFile(
        new URL(`${name}.${project.name}.png`, directory),
        await captureStableImage(page),
      );
    }),
});

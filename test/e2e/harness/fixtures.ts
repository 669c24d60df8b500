import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
} from '@playwright/test';
import type { DeviceSettings } from '../../../dev/preview/PreviewDevice';
import { createTemporaryDatabase } from '../../../dev/server/databases';
import {
  startDevBackend,
  type DevBackend,
} from '../../../dev/server/startDevBackend';
import { NOW } from '../../builders';
import { Device } from './Device';

export interface DeviceOptions
  extends
    Pick<DeviceSettings, 'dataSet' | 'rows'>,
    Pick<
      BrowserContextOptions,
      'viewport' | 'locale' | 'timezoneId' | 'colorScheme'
    > {
  /** The deep link that launches the app, without the scheme. */
  path?: string;
}

interface TestFixtures {
  /** Gives a context's pages the test's backend and clock. An uncaught error in them fails the test. */
  prepareContext(
    context: BrowserContext,
    settings?: Partial<DeviceSettings>,
  ): Promise<void>;
  /** Each call opens a new device. */
  openDevice(options?: DeviceOptions): Promise<Device>;
}

interface WorkerFixtures {
  /** Makes the clocks of the backend and the devices run from `NOW`. */
  clockOffsetMs: number;
  backend: DevBackend;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  baseURL: process.env.PAGE_SERVER_URL,

  clockOffsetMs: [Date.parse(NOW) - Date.now(), { scope: 'worker' }],

  backend: [
    async ({ clockOffsetMs }, provide) => {
      const database = await createTemporaryDatabase();
      try {
        const backend = await startDevBackend({
          databaseUrl: database.url,
          port: 0,
          clock: { getCurrentTime: () => new Date(Date.now() + clockOffsetMs) },
        });
        await provide(backend);
        await backend.stop();
      } finally {
        await database.drop();
      }
    },
    { scope: 'worker' },
  ],

  async prepareContext({ backend, clockOffsetMs }, provide) {
    const pageErrors: string[] = [];
    await provide(async (context, settings) => {
      context.on('weberror', webError => {
        const { stack, message } = webError.error();
        pageErrors.push(stack ?? message);
      });
      await context.addInitScript(
        deviceSettings => {
          window.deviceSettings = deviceSettings;
        },
        { backendUrl: backend.url, clockOffsetMs, ...settings },
      );
    });
    expect(pageErrors).toEqual([]);
  },

  async context({ context, prepareContext }, provide) {
    await prepareContext(context);
    await provide(context);
  },

  async openDevice({ browser, prepareContext }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(
      async ({ path = '', dataSet, rows, ...contextOptions } = {}) => {
        const context = await browser.newContext(contextOptions);
        contexts.push(context);
        await prepareContext(context, { hasSystemBars: true, dataSet, rows });
        const page = await context.newPage();
        await page.goto(`/${path}`);
        const device = new Device(page);
        await device.getHandle();
        return device;
      },
    );
    await Promise.all(contexts.map(context => context.close()));
  },
});

import type { JSHandle, Locator, Page } from '@playwright/test';
import type { LocalDateTime } from '@rangeline/core';
import type { PreviewDevice } from '../../../dev/preview/PreviewDevice';
import { URL_PREFIX } from '../../../src/navigation/deepLinks';

/** A string must match the whole accessible name. */
type Name = string | RegExp;

/** One app instance in its own browser context. */
export class Device {
  constructor(readonly page: Page) {}

  /** Waits until the app has started, and returns a handle to its services and fakes. */
  async getHandle(): Promise<JSHandle<PreviewDevice>> {
    const handle = await this.page.waitForFunction(() => window.previewDevice);
    return handle as JSHandle<PreviewDevice>;
  }

  getButton(name: Name): Locator {
    // The last one, because a sheet or dialog comes after the screen that it covers.
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  /** Ignores the hidden screens lower in the stack. */
  getText(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async pressButton(name: Name): Promise<void> {
    await this.getButton(name).click();
  }

  async selectOption(name: Name): Promise<void> {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async toggleSwitch(name: Name): Promise<void> {
    await this.page.getByRole('switch', { name, exact: true }).click();
  }

  async fillField(name: Name, text: string): Promise<void> {
    await this.page.getByRole('textbox', { name, exact: true }).fill(text);
  }

  /** Sets and confirms the open date and time picker. */
  async pickDateTime({ date, time }: Partial<LocalDateTime>): Promise<void> {
    const dialog = this.page.getByRole('alertdialog');
    if (date) {
      await this.showMonth(dialog, `${date.slice(0, 7)}-01`);
      await this.selectOption(date);
    }
    if (time) {
      await dialog.getByLabel('Time of day').fill(time);
    }
    await dialog.getByRole('button').last().click();
  }

  private async showMonth(dialog: Locator, monthStart: string): Promise<void> {
    const firstDate = await dialog
      .getByRole('radio')
      .first()
      .getAttribute('aria-label');
    if (firstDate && firstDate !== monthStart) {
      await this.pressButton(
        firstDate < monthStart ? 'Next month' : 'Previous month',
      );
      await this.showMonth(dialog, monthStart);
    }
  }

  /** Delivers the deep link `rangeline://<path>` to the running app. */
  async openLink(path: string): Promise<void> {
    const handle = await this.getHandle();
    await handle.evaluate(
      ({ fakes }, url) => fakes.links.receiveUrl(url),
      URL_PREFIX + path,
    );
  }

  async setOnline(isOnline: boolean): Promise<void> {
    const handle = await this.getHandle();
    await handle.evaluate(
      ({ fakes }, isNowOnline) => fakes.network.setOnline(isNowOnline),
      isOnline,
    );
  }

  /** Launches the app again, at home, with what the device has stored. */
  async restartApp(): Promise<void> {
    const handle = await this.getHandle();
    await handle.evaluate(device => device.flushStorage());
    await this.page.goto('/');
    await this.getHandle();
  }
}

import { readFile } from 'node:fs/promises';
import type { Device } from './harness';

interface TextFile {
  name: string;
  text: string;
}

/** Presses the button `label`, and returns the file that the app shares. */
export async function downloadExport(
  device: Device,
  label: string,
): Promise<TextFile> {
  const [download] = await Promise.all([
    device.page.waitForEvent('download'),
    device.pressButton(label),
  ]);
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

/** Presses the button `label`, and answers the picker with a file. */
export async function pickFile(
  device: Device,
  label: string,
  { name, text }: TextFile,
) {
  const [chooser] = await Promise.all([
    device.page.waitForEvent('filechooser'),
    device.pressButton(label),
  ]);
  await chooser.setFiles({
    name,
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

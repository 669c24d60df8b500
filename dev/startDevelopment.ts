import { runProcess } from '../server/src/runProcess';
import { loadDevSettings } from './devSettings';
import {
  startPhoneBundler,
  type PhoneBundler,
} from './phone/startPhoneBundler';
import { fetchBundle } from './preview/server/bundler';
import { startPreview } from './preview/server/startPreview';
import type { DevBackend } from './server/startDevBackend';
import { startConfiguredBackend } from './startConfiguredBackend';

function printSummary(
  previewUrl: string,
  phoneBundler: PhoneBundler,
  backend: DevBackend | Error,
): void {
  console.log('\nRangeline is ready. Press Ctrl+C to stop it.\n');
  console.log(`Preview:        ${previewUrl}`);
  console.log(
    `Metro (phone):  ${phoneBundler.isRunning() ? phoneBundler.url : 'not running; see its error above'}`,
  );
  if (backend instanceof Error) {
    console.log('Backend:        not running; only the free features work');
    console.log(`\n${backend.message}`);
  } else {
    console.log(`Backend:        ${backend.url}`);
    console.log(`Sign-in codes:  ${backend.url}/dev/mail`);
  }
}

await runProcess(async () => {
  const settings = loadDevSettings();
  const preview = await startPreview(settings);
  const phoneBundler = startPhoneBundler(settings);
  const backend = await startConfiguredBackend(settings).catch(
    (error: Error) => error,
  );

  console.log('Building the preview. The first build can take a few minutes.');
  // A build error must not stop the servers: the next page load builds the corrected code.
  await fetchBundle(preview.url, { isDev: true }).catch((error: Error) =>
    console.error(error.message),
  );
  printSummary(preview.url, phoneBundler, backend);

  return async () => {
    await preview.stop();
    if (!(backend instanceof Error)) {
      await backend.stop();
    }
  };
});

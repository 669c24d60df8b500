import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { readEnvironment } from '../../../server/src/config';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Exits with one line when there is no Chromium. */
export function findChromiumPath(): string {
  const { CHROMIUM_PATH, PATH = '' } = readEnvironment();
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap(name =>
        PATH.split(delimiter).map(directory => join(directory, name)),
      );
  const chromiumPath = candidatePaths.find(path => existsSync(path));
  if (!chromiumPath) {
    const location = CHROMIUM_PATH ? `at ${CHROMIUM_PATH}` : 'on PATH';
    console.error(
      `Chromium was not found ${location}. Install it, or set CHROMIUM_PATH to its executable.`,
    );
    process.exit(1);
  }
  return chromiumPath;
}

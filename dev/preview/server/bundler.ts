import { fileURLToPath } from 'node:url';
import { stripVTControlCharacters } from 'node:util';
import axios from 'axios';
import { loadConfig, runBuild } from 'metro';

export const BUNDLE_PATH = '/dev/preview/index.bundle';
export const SOURCE_MAP_PATH = '/dev/preview/index.map';

export function loadPreviewConfig(): ReturnType<typeof loadConfig> {
  return loadConfig({
    config: fileURLToPath(new URL('../metro.config.cjs', import.meta.url)),
  });
}

/** Builds the preview once, with React's production build. */
export async function buildBundle(): Promise<string> {
  const config = await loadPreviewConfig();
  const { code } = await runBuild(
    { ...config, reporter: { update: () => {} } },
    { entry: 'dev/preview/index.ts', platform: 'web', minify: false },
  );
  return code;
}

/** Has the Metro of a running preview build the bundle, which takes only the changed files. */
export async function fetchBundle(
  previewUrl: string,
  { isDev }: { isDev: boolean },
): Promise<string> {
  // Not `fetch`, whose five-minute timeout can be too short for a first build.
  const { status, data } = await axios.get<string>(BUNDLE_PATH, {
    baseURL: previewUrl,
    params: { platform: 'web', dev: isDev },
    proxy: false,
    responseType: 'text',
    validateStatus: null,
  });
  if (status !== 200) {
    const message = stripVTControlCharacters(JSON.parse(data).message);
    throw new Error(`The preview does not build: ${message}`);
  }
  return data;
}

import { fileURLToPath } from 'node:url';
import { stripVTControlCharacters } from 'node:util';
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
  const response = await fetch(
    new URL(`${BUNDLE_PATH}?platform=web&dev=${isDev}`, previewUrl),
  );
  if (!response.ok) {
    const { message } = (await response.json()) as { message: string };
    throw new Error(
      `The preview does not build: ${stripVTControlCharacters(message)}`,
    );
  }
  return response.text();
}

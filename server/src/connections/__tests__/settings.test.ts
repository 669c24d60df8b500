import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { loadConnectionSettings } from '../settings';

const documentation = await readFile(
  new URL('../../../../docs/connected-services.md', import.meta.url),
  'utf8',
);
const [, DOCUMENTED_FILE] = documentation.match(/```json\n(.*?)```/s)!;
const directory = await mkdtemp(join(tmpdir(), 'rangeline-providers-'));

afterAll(() => rm(directory, { recursive: true }));

async function loadSettings(fileText: string, variables = {}) {
  const path = join(directory, 'providers.json');
  await writeFile(path, fileText);
  return loadConnectionSettings({
    PROVIDERS_CONFIG_PATH: path,
    PUBLIC_URL: 'https://rangeline.example/',
    TOKEN_ENCRYPTION_KEY: Buffer.alloc(32).toString('base64'),
    EXAMPLE_SCALE_CLIENT_SECRET: 'secret',
    ...variables,
  });
}

it('has no provider without PROVIDERS_CONFIG_PATH', async () => {
  expect(await loadConnectionSettings({})).toMatchObject({ providers: [] });
});

it('loads the documented file, with the secret from the environment', async () => {
  expect(await loadSettings(DOCUMENTED_FILE)).toMatchObject({
    publicUrl: 'https://rangeline.example',
    providers: [{ id: 'example-scale', oauth: { clientSecret: 'secret' } }],
  });
});

it('loads a file that starts with a byte order mark', async () => {
  const { providers } = await loadSettings(`\uFEFF${DOCUMENTED_FILE}`);

  expect(providers).toHaveLength(1);
});

it.each([
  [
    '"https://api',
    '"http://api',
    'providers.0.accountUrl: HTTPS is required outside loopback',
  ],
  [
    '"revocationUrl"',
    '"revokeUrl"',
    'providers.0.oauth: Unrecognized key: "revokeUrl"',
  ],
  ['"example-scale"', '"example:scale"', 'providers.0.id: Invalid string'],
  ['"teal"', '"turquoise"', 'providers.0.color: Invalid option'],
  ['"providers"', 'providers', 'in JSON at position'],
])(
  'names the cause when %s becomes %s',
  async (validText, invalidText, expectedMessage) => {
    await expect(
      loadSettings(DOCUMENTED_FILE.replace(validText, invalidText)),
    ).rejects.toThrow(expectedMessage);
  },
);

it('rejects two providers with the same id', async () => {
  const [provider] = JSON.parse(DOCUMENTED_FILE).providers;

  await expect(
    loadSettings(JSON.stringify({ providers: [provider, provider] })),
  ).rejects.toThrow('providers: Each id must be unique');
});

it.each([
  [
    { EXAMPLE_SCALE_CLIENT_SECRET: '' },
    'EXAMPLE_SCALE_CLIENT_SECRET is required',
  ],
  [{ TOKEN_ENCRYPTION_KEY: undefined }, 'TOKEN_ENCRYPTION_KEY is not set'],
  [
    { TOKEN_ENCRYPTION_KEY: 'c2hvcnQ=' },
    'TOKEN_ENCRYPTION_KEY: Must be 32 bytes in base64',
  ],
  [
    { PUBLIC_URL: 'http://rangeline.example' },
    'PUBLIC_URL: HTTPS is required outside loopback',
  ],
  [
    { PROVIDERS_CONFIG_PATH: 'missing.json' },
    'PROVIDERS_CONFIG_PATH (missing.json): ENOENT',
  ],
])('names the variable for %o', async (variables, expectedMessage) => {
  await expect(loadSettings(DOCUMENTED_FILE, variables)).rejects.toThrow(
    expectedMessage,
  );
});

import { screen } from '@testing-library/react-native';
import { FakeHttpError } from '../../../../dev/fakes/server/FakeHttpError';
import { createTokenFixture } from '../../../../test/fixtures/createTokenFixture';
import {
  fillField,
  pressButton,
  selectOption,
  toggleSwitch,
} from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';

async function openEditor(name = 'Laptop') {
  const fixture = await createTokenFixture();
  await renderApp({ platform: fixture.platform, path: 'ai-access' });
  await pressButton('New token');
  await fillField('Name', name);
  return fixture;
}

it.each([
  ['30 days', '2027-02-08T09:41:00.000Z'],
  ['Never', null],
])('creates a token with the expiry "%s"', async (option, expiresAt) => {
  const { remote } = await openEditor();
  await selectOption(option);

  await pressButton('Create token');

  expect(remote.tokens).toMatchObject([{ name: 'Laptop', expiresAt }]);
});

it('creates a token with only the chosen scope', async () => {
  const { remote } = await openEditor();
  await toggleSwitch('Add values');

  await pressButton('Create token');

  expect(remote.tokens).toMatchObject([{ scopes: ['read'] }]);
});

it('says that the assistant will see health values', async () => {
  await openEditor();

  expect(screen.getByText(/health values included/)).toBeOnTheScreen();
});

it('says that a write-only assistant sees no values', async () => {
  await openEditor();

  await toggleSwitch('Read metrics');

  expect(screen.getByText(/none of your values/)).toBeOnTheScreen();
});

it('requires a name', async () => {
  await openEditor('  ');

  await pressButton('Create token');

  expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
});

it('requires a scope', async () => {
  const { remote } = await openEditor();
  await toggleSwitch('Read metrics');
  await toggleSwitch('Add values');

  await pressButton('Create token');

  expect(screen.getByText('Allow at least one of these.')).toBeOnTheScreen();
  expect(remote.tokens).toEqual([]);
});

it.each([
  [409, 'token_limit_reached', /^You can have 20 tokens/],
  [402, 'subscription_required', /^Rangeline Plus has expired/],
  [500, 'internal_error', /^That did not work/],
])('keeps the form after %i %s', async (status, code, message) => {
  const { server } = await openEditor();
  server.addRoute('POST /tokens', () => {
    throw new FakeHttpError(status, code);
  });

  await pressButton('Create token');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Laptop');
});

describe('a created token', () => {
  it('is copied inside an MCP configuration', async () => {
    const { platform } = await openEditor();
    await pressButton('Create token');

    await pressButton('Copy configuration');

    expect(JSON.parse(platform.clipboard.getText()).mcpServers).toEqual({
      rangeline: {
        type: 'http',
        url: 'https://api.rangeline.test/mcp',
        headers: { Authorization: 'Bearer rla_secret' },
      },
    });
  });

  it('is copied alone', async () => {
    const { platform } = await openEditor();
    await pressButton('Create token');
    await selectOption('Token only');

    await pressButton('Copy token');

    expect(platform.clipboard.getText()).toBe('rla_secret');
  });

  it('is not left uncopied without a question', async () => {
    await openEditor();
    await pressButton('Create token');

    await pressButton('Done');

    expect(screen.getByText('Leave without copying?')).toBeOnTheScreen();
  });

  it('is listed without its plain text after Done', async () => {
    await openEditor();
    await pressButton('Create token');
    await pressButton('Copy configuration');

    await pressButton('Done');

    expect(await screen.findByText('Laptop')).toBeOnTheScreen();
    expect(screen.queryByText(/rla_secret/)).toBeNull();
  });
});

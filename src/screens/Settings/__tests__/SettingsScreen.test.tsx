import { screen } from '@testing-library/react-native';
import { GERMAN_LOCALE } from '../../../../dev/fakes/createFakeLocale';
import { createTestPlatform } from '../../../../test/createTestPlatform';
import { pressButton, selectOption } from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';

it('follows the device language by default', async () => {
  await renderApp({
    platform: createTestPlatform({ locale: GERMAN_LOCALE }),
    path: 'settings',
  });

  expect(
    screen.getByRole('heading', { name: 'Einstellungen' }),
  ).toBeOnTheScreen();
});

it('switches the language without a restart', async () => {
  await renderApp({ path: 'settings' });

  await pressButton(/Language/);
  await selectOption('Deutsch');

  expect(
    screen.getByRole('heading', { name: 'Einstellungen' }),
  ).toBeOnTheScreen();
});

it('keeps the dark appearance after a restart', async () => {
  const { platform } = await renderApp({ path: 'settings' });
  await pressButton(/Appearance/);
  await selectOption('Dark');
  await screen.unmountAsync();

  await renderApp({ platform, path: 'settings' });

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: '#F5F7F6',
  });
});

it("applies the dark appearance to the system's bars and dialogs", async () => {
  const { platform } = await renderApp({ path: 'settings' });

  await pressButton(/Appearance/);
  await selectOption('Dark');

  expect(platform.appearance.getScheme()).toBe('dark');
});

it('shows an error when a preference cannot be stored', async () => {
  const { platform } = await renderApp({ path: 'settings' });
  platform.storage.failAfterWrites(0);

  await pressButton(/Appearance/);
  await selectOption('Dark');

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
});

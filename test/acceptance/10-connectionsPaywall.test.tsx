import { screen } from '@testing-library/react-native';
import { pressButton } from '../interactions';
import { renderApp } from '../renderApp';

it('acceptance 10: a free user who opens Connections sees the paywall', async () => {
  await renderApp({ path: 'settings' });

  await pressButton(/Connections/);

  expect(
    await screen.findByRole('button', { name: 'Subscribe' }),
  ).toBeOnTheScreen();
});

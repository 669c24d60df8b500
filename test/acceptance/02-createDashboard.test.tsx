import { screen, within } from '@testing-library/react-native';
import { IconTile } from '../../src/components/ui';
import { fillField, pressButton, selectOption } from '../interactions';
import { renderApp } from '../renderApp';

it('acceptance 2: a new dashboard appears as a card with its color and symbol', async () => {
  await renderApp();

  await pressButton('Create your first dashboard');
  await fillField('Name', 'Fitness');
  await selectOption('Blue');
  await selectOption('Running');
  await pressButton('Save');

  const card = screen.getByRole('button', { name: 'Fitness, No metrics yet' });
  expect(within(card).UNSAFE_getByType(IconTile).props).toMatchObject({
    color: 'blue',
    icon: 'person-running',
  });
});

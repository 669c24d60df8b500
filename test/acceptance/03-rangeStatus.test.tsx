import { screen, within } from '@testing-library/react-native';
import { LIGHT_THEME } from '../../src/theme';
import { buildDashboard, buildMetric, DASHBOARD_ID } from '../builders';
import { fillField, pressButton } from '../interactions';
import { renderApp } from '../renderApp';

function getTileDot() {
  const tile = screen.getByRole('button', { name: /^Weight, / });
  return within(tile).getByLabelText(/^(In|Out of) range$/);
}

it('acceptance 3: the dot is red at 76 and green at 74 with the range 70–75', async () => {
  const { danger, success } = LIGHT_THEME.colors;
  await renderApp({
    rows: {
      dashboards: [buildDashboard()],
      metrics: [buildMetric({ name: 'Weight', rangeMin: 70, rangeMax: 75 })],
    },
    path: `dashboards/${DASHBOARD_ID}`,
  });

  await pressButton('Add a value to Weight');
  await fillField('Value', '76');
  await pressButton('Save');
  expect(getTileDot()).toHaveStyle({ backgroundColor: danger });

  await pressButton(/^Weight, 76.0 kg/);
  await pressButton(/^Today, 76.0 kg/);
  await fillField('Value', '74');
  await pressButton('Save');
  await pressButton('Back');
  expect(getTileDot()).toHaveStyle({ backgroundColor: success });
});

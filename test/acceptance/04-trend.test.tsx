import { screen } from '@testing-library/react-native';
import { LIGHT_THEME } from '../../src/theme';
import { buildDailyEntries } from '../builders';
import { renderMetric } from '../fixtures/renderMetric';

it('acceptance 4: averages of 10 and then 12 show a green up arrow and +20%', async () => {
  const green = LIGHT_THEME.colors.success;
  const lastWeek = [9, 10, 11, 10, 9, 10, 11];
  const thisWeek = [11, 12, 13, 12, 11, 12, 13];

  await renderMetric({
    metric: { higherIsBetter: true },
    entries: buildDailyEntries([...lastWeek, ...thisWeek]),
  });

  expect(screen.getByText('+20% vs last week')).toHaveStyle({ color: green });
  expect(
    screen.UNSAFE_getByProps({ name: 'arrow-up', color: green }),
  ).toBeTruthy();
});

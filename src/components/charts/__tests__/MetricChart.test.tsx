import {
  act,
  fireEventAsync,
  screen,
  within,
} from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { buildDailyEntries } from '../../../../test/builders';
import { createTestPlatform } from '../../../../test/createTestPlatform';
import { renderMetric } from '../../../../test/fixtures/renderMetric';

// The chart library starts timers on mount, which would outlive the test.
jest.useFakeTimers();

/** The plot is 300 points wide, so each of its 30 days takes 10. */
async function dragAcrossChart(positions, aggregation = 'last') {
  const playFeedback = jest.fn();
  await renderMetric({
    platform: { ...createTestPlatform(), haptics: { playFeedback } },
    metric: { aggregation },
    entries: buildDailyEntries([71, 72, 73]),
  });
  const chart = screen.getByRole('img', { name: /^Chart from/ });
  const detector = within(chart).UNSAFE_getByType(GestureDetector);
  await fireEventAsync(detector, 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });

  const drag = createGestureController(detector.props.gesture.gestures[0]);
  act(() => drag.begin());
  act(() => drag.activate({ x: positions[0] }));
  positions.forEach(x => act(() => drag.update({ x })));
  return { playFeedback };
}

it.each(['last', 'sum'])(
  'shows the day under the finger for a %s metric',
  async aggregation => {
    await dragAcrossChart([285], aggregation);

    expect(screen.getByText('72.0 kg · Yesterday')).toBeOnTheScreen();
  },
);

it('plays one haptic for each point that the finger reaches', async () => {
  const { playFeedback } = await dragAcrossChart([274, 276, 284, 286]);

  expect(playFeedback.mock.calls).toEqual([['selection'], ['selection']]);
});

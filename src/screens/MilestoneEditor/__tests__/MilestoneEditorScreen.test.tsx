import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildDailyEntries,
  buildMetric,
  buildMilestone,
} from '../../../../test/builders';
import { createTestFormatter } from '../../../../test/createTestFormatter';
import { pickDateTime } from '../../../../test/fakeViews';
import { fillField, pressButton } from '../../../../test/interactions';
import { renderMetric } from '../../../../test/fixtures/renderMetric';
import { describePace } from '../describePace';

// The list of values mounts further rows on a timer, which would run outside `act`.
jest.useFakeTimers();

/** The latest value is yesterday's 80. */
async function typeNewTarget(text) {
  const app = await renderMetric({ entries: buildDailyEntries([80, null]) });
  await pressButton('Add milestone');
  await fillField('Target value', text);
  return app;
}

it('starts a new milestone from the latest value', async () => {
  const { services } = await typeNewTarget('70');

  await pressButton('Save');

  expect(services.repositories.milestones.listRows()).toMatchObject([
    {
      startValue: 80,
      startDate: '2027-01-08',
      targetValue: 70,
      targetDate: '2027-04-03',
    },
  ]);
});

it('previews the pace while the target is typed', async () => {
  await typeNewTarget('70');

  expect(screen.getByText('−0.82 kg a week')).toBeOnTheScreen();
});

it('asks for the start value of an empty metric', async () => {
  await renderMetric();
  await pressButton('Add milestone');
  await fillField('Target value', '70');

  await pressButton('Save');

  expect(screen.getByText('Enter a number.')).toBeOnTheScreen();
});

it('rejects a target that equals the start value', async () => {
  await typeNewTarget('80');

  await pressButton('Save');

  expect(screen.getByText(/must differ from the start/)).toBeOnTheScreen();
});

it("clears the target's error when the start value is corrected", async () => {
  await typeNewTarget('80');
  await pressButton('Save');

  await fillField('Start value', '85');

  expect(screen.queryByText(/must differ from the start/)).toBeNull();
});

it('rejects a target date on the start date', async () => {
  await typeNewTarget('70');

  await pressButton(/^Target date/);
  pickDateTime({ date: '2027-01-08' });
  await pressButton('Save');

  expect(screen.getByText(/must be after the start date/)).toBeOnTheScreen();
});

it('changes the target of a milestone', async () => {
  await renderMetric({ milestones: [buildMilestone({ targetValue: 70 })] });
  await pressButton(/^Weight 70.0 kg by/);

  await fillField('Target value', '72');
  await pressButton('Save');

  expect(
    screen.getByRole('button', { name: /^Weight 72.0 kg by/ }),
  ).toBeOnTheScreen();
});

it('deletes a milestone after a confirmation', async () => {
  await renderMetric({ milestones: [buildMilestone()] });
  await pressButton(/^Weight 70.0 kg by/);

  // Not awaited, since the handler's promise waits for the dialog.
  fireEvent.press(screen.getByRole('button', { name: 'Delete milestone' }));
  await pressButton('Delete');

  expect(screen.getByText('Set a milestone')).toBeOnTheScreen();
});

it.each([
  { targetDate: '2027-01-11', title: '−1.0 kg a day' },
  { targetDate: '2027-03-12', title: '−1.0 kg a week' },
  { targetDate: '2028-01-01', title: '−0.83 kg a month' },
])(
  'describes 80 to 70 from January 1 to $targetDate as $title',
  ({ targetDate, title }) => {
    const goal = buildMilestone({ startDate: '2027-01-01', targetDate });

    expect(describePace(goal, buildMetric(), createTestFormatter()).title).toBe(
      title,
    );
  },
);

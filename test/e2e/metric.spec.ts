import type { Locator } from '@playwright/test';
import {
  buildDailyEntries,
  buildDashboard,
  buildMetric,
  METRIC_ID,
} from '../builders';
import { expect, test } from './harness';

// 200 days at 72 kg, except for 74 kg today.
const WEIGHT = {
  path: `metrics/${METRIC_ID}`,
  rows: {
    dashboards: [buildDashboard()],
    metrics: [buildMetric({ rangeMin: 70, rangeMax: 75 })],
    entries: buildDailyEntries([...Array(199).fill(72), 74]),
  },
};

async function dragFromCenter(
  locator: Locator,
  deltaX: number,
  deltaY: number,
) {
  const { mouse } = locator.page();
  await locator.hover();
  const { x, y, width, height } = (await locator.boundingBox())!;
  await mouse.down();
  await mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, {
    steps: 8,
  });
  await mouse.up();
}

test('logging is tap, type and Save, and survives a restart', async ({
  openDevice,
}) => {
  const device = await openDevice(WEIGHT);

  await device.pressButton('Add value');
  await expect(
    device.page.getByRole('textbox', { name: 'Value' }),
  ).toBeFocused();
  await device.page.keyboard.type('76,5');
  await device.pressButton('Save');
  await expect(device.getButton('Save')).toBeHidden();
  await device.restartApp();
  await device.openLink(WEIGHT.path);

  await expect(
    device.page.getByLabel(/^Today, 76.5 kg, Out of range/),
  ).toBeVisible();
});

test('a value moves to the picked day and time', async ({ openDevice }) => {
  const device = await openDevice(WEIGHT);

  await device.pressButton(/^Today, 74.0 kg/);
  await device.pressButton(/^Date and time/);
  await device.pickDateTime({ date: '2027-01-08', time: '18:00' });
  await device.pressButton('Save');

  await expect(device.getText(/^Yesterday, 6:00/)).toBeVisible();
});

test('Undo brings a deleted value back', async ({ openDevice }) => {
  const device = await openDevice(WEIGHT);
  const row = device.getButton(/^Today, 74.0 kg/);

  await row.click();
  await device.pressButton('Delete value');
  await expect(row).toBeHidden();
  await device.pressButton('Undo');

  await expect(row).toBeVisible();
});

test('dragging a changed sheet down asks first', async ({ openDevice }) => {
  const device = await openDevice(WEIGHT);
  await device.pressButton('Add value');
  await device.fillField('Value', '73');

  await dragFromCenter(device.getText('Add to Weight'), 0, 200);

  await expect(device.getText('Discard your changes?')).toBeVisible();
});

test('a new milestone appears with its status', async ({ openDevice }) => {
  const device = await openDevice(WEIGHT);

  await device.pressButton('Add milestone');
  await device.fillField('Target value', '70');
  await device.pressButton('Save');

  await expect(
    device.getButton(/^Weight 70.0 kg by Apr 3, On track/),
  ).toBeVisible();
});

test('a sideways drag to the end of the chart selects today', async ({
  openDevice,
}) => {
  const device = await openDevice(WEIGHT);

  await dragFromCenter(
    device.page.getByRole('img', { name: 'Chart from' }),
    150,
    0,
  );

  await expect(device.getText('74.0 kg · Today')).toBeVisible();
});

test('a bar chart contains no focusable element', async ({ openDevice }) => {
  const metrics = [buildMetric({ aggregation: 'sum' })];
  const device = await openDevice({
    ...WEIGHT,
    rows: { ...WEIGHT.rows, metrics },
  });

  await device.selectOption('All time');
  await device.page.keyboard.press('Tab');

  await expect(device.getButton('Add milestone')).toBeFocused();
});

test('scrolling reaches the oldest of 70 values', async ({ openDevice }) => {
  const entries = buildDailyEntries(Array(70).fill(72));
  const device = await openDevice({
    ...WEIGHT,
    rows: { ...WEIGHT.rows, entries },
  });
  await device.getText('Milestones').hover();

  await expect(async () => {
    await device.page.mouse.wheel(0, 1000);
    expect(await device.getButton(/^Sun, Nov 1,/).count()).toBe(1);
  }).toPass({ intervals: [100] });
});

import { SAMPLE_IDS } from '../../dev/sampleData';
import { expect, test, type Device } from './harness';

const FITNESS_PATH = `dashboards/${SAMPLE_IDS.fitness}`;

async function dragTile(device: Device, name: RegExp, targetName: RegExp) {
  const { mouse } = device.page;
  const tile = device.getButton(name);
  await tile.hover();
  const target = (await device.getButton(targetName).boundingBox())!;
  await mouse.down();
  // The tile grows once the long press has lifted it.
  await expect
    .poll(async () => (await tile.boundingBox())!.width)
    .toBeGreaterThan(target.width * 1.03);
  await mouse.move(target.x + target.width / 2, target.y + target.height / 2, {
    steps: 10,
  });
  await expect
    .poll(async () => (await device.getButton(targetName).boundingBox())!.x)
    .not.toBe(target.x);
  await mouse.up();
}

test('a dashboard, its metric and a value survive a restart', async ({
  openDevice,
}) => {
  const device = await openDevice();
  await device.pressButton('Create your first dashboard');
  await device.fillField('Name', 'Fitness');
  await device.pressButton('Save');
  await device.pressButton('Fitness, No metrics yet');
  await device.pressButton('Add metric');
  await device.fillField('Name', 'Weight');
  await device.fillField('Unit', 'kg');
  await device.fillField('Target to', '75');
  await device.pressButton('Save');
  await device.pressButton('Add a value to Weight');
  await device.fillField('Value', '76');
  await device.pressButton('Save');
  await expect(device.getText('1 off target')).toBeVisible();

  await device.restartApp();

  await expect(device.getButton('Fitness, 1 off target')).toBeVisible();
  await expect(
    device.getButton('Weight, 76.0 kg, Today, Out of range'),
  ).toBeVisible();
});

test('a long press and drag reorders tiles, also after a restart', async ({
  openDevice,
}) => {
  const device = await openDevice({ dataSet: 'sample', path: FITNESS_PATH });
  const tileNames = device.getText(/^(Weight|Steps|Sleep)$/);

  await dragTile(device, /^Weight, /, /^Steps, /);
  await expect(tileNames).toHaveText(['Steps', 'Weight', 'Sleep']);

  await device.restartApp();
  await device.pressButton(/^Fitness/);
  await expect(tileNames).toHaveText(['Steps', 'Weight', 'Sleep']);
});

test('a tap on a tile opens its metric', async ({ openDevice }) => {
  const device = await openDevice({ dataSet: 'sample', path: FITNESS_PATH });

  await device.pressButton(/^Sleep, /);

  await expect(
    device.page.getByRole('heading', { name: 'Sleep' }),
  ).toBeVisible();
});

test('search takes typing at once and opens a result', async ({
  openDevice,
}) => {
  const device = await openDevice({ dataSet: 'sample' });
  await device.pressButton('Search metrics');
  await expect(device.page.getByRole('searchbox')).toBeFocused();

  await device.page.keyboard.type('kwh');
  await expect(device.getText('1 result')).toBeVisible();
  await device.pressButton(/^Power, /);

  await expect(
    device.page.getByRole('heading', { name: 'Power' }),
  ).toBeVisible();
});

test('deleting the only dashboard returns to the empty state', async ({
  openDevice,
}) => {
  const device = await openDevice();
  await device.pressButton(/^Start with Money/);

  await device.pressButton('Edit dashboard');
  await device.pressButton('Delete dashboard');
  await device.pressButton('Delete');

  await expect(device.getText('Track what matters')).toBeVisible();
});

test("a tablet's split view keeps the open editor and its text", async ({
  openDevice,
}) => {
  const device = await openDevice({
    dataSet: 'sample',
    viewport: { width: 1180, height: 820 },
  });
  await device.pressButton(/^Money/);
  await device.pressButton('Edit dashboard');
  await device.fillField('Name', 'Budget');

  await device.page.setViewportSize({ width: 400, height: 820 });

  await expect(device.getButton('Search metrics')).toBeHidden();
  await expect(device.page.getByRole('textbox')).toHaveValue('Budget');
});

import { buildDashboard, buildMetric, METRIC_ID } from '../builders';
import { connectMcpClient } from '../server/mcpClient';
import { signInSubscriber, syncDevice } from './accountActions';
import { expect, test } from './harness';

test('an entry from an MCP client with the copied configuration appears in the app', async ({
  openDevice,
  backend,
}) => {
  const device = await openDevice({
    rows: { dashboards: [buildDashboard()], metrics: [buildMetric()] },
  });
  await device.page
    .context()
    .grantPermissions(['clipboard-read', 'clipboard-write']);
  await signInSubscriber(device, backend);
  await device.openLink('ai-access');
  await device.pressButton('New token');
  await device.fillField('Name', 'Laptop');
  await device.pressButton('Create token');
  await device.pressButton('Copy configuration');
  await device.pressButton('Done');
  const configuration = await device.page.evaluate(() =>
    navigator.clipboard.readText(),
  );

  const client = await connectMcpClient(
    JSON.parse(configuration).mcpServers.rangeline,
  );
  await client.callTool({
    name: 'add_entry',
    arguments: { metric: 'weight', value: 74.2 },
  });
  await syncDevice(device);
  await device.openLink(`metrics/${METRIC_ID}`);

  await expect(device.getButton(/74\.2\skg.*AI assistant/)).toBeVisible();
});

import { fireEventAsync, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { buildDashboard, NOW } from '../../../test/builders';
import { createSyncFixture } from '../../../test/fixtures/createSyncFixture';
import { renderApp } from '../../../test/renderApp';

async function pullToRefresh() {
  await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');
}

it('shows a change from another device', async () => {
  const { device, account } = await createSyncFixture();
  await renderApp({ platform: device.platform });
  await screen.findByText('Fitness');
  account.writeRows({
    dashboards: [buildDashboard({ name: 'Sport', updatedAt: NOW })],
  });

  await pullToRefresh();

  expect(screen.getByText('Sport')).toBeOnTheScreen();
});

it('says that the device is offline', async () => {
  const { device } = await createSyncFixture();
  device.platform.network.setOnline(false);
  await renderApp({ platform: device.platform });
  await screen.findByText('Fitness');

  await pullToRefresh();

  expect(await screen.findByText(/^You are offline/)).toBeOnTheScreen();
});

import { buildEntry } from '../../../test/builders';
import {
  addValue,
  createSyncFixture,
  launchDevice,
} from '../../../test/fixtures/createSyncFixture';
import { listVisibleValues } from '../../../test/fixtures/createTrackerFixture';

async function pushInvalidAndValidEntry() {
  const fixture = await createSyncFixture();
  const invalidEntry = buildEntry({ value: 1e15 });
  fixture.device.tracker.saveRows({ entries: [invalidEntry] });
  addValue(fixture.device, 74);
  await fixture.device.sync.syncNow();
  return { ...fixture, invalidEntry };
}

it('does not block the other rows', async () => {
  const { account } = await pushInvalidAndValidEntry();

  expect(account.listRows().entries).toMatchObject([{ value: 74 }]);
});

it('stays on the device', async () => {
  const { device } = await pushInvalidAndValidEntry();

  expect(listVisibleValues(device)).toEqual([74, 1e15]);
});

it('is counted apart from pending rows, also after a restart', async () => {
  const { device } = await pushInvalidAndValidEntry();

  expect(launchDevice(device.platform).sync.store.getState()).toMatchObject({
    pendingCount: 0,
    rejectedCount: 1,
  });
});

it('is pending again after an edit', async () => {
  const { device, invalidEntry } = await pushInvalidAndValidEntry();

  device.tracker.updateEntry(invalidEntry, { value: 75 });

  expect(device.sync.store.getState()).toMatchObject({
    pendingCount: 1,
    rejectedCount: 0,
  });
});

it('is sent again by a manual sync', async () => {
  const { device, server } = await pushInvalidAndValidEntry();
  server.requests.length = 0;

  await device.sync.syncNow();

  expect(server.requests[0].body).toMatchObject({ entries: [{ value: 1e15 }] });
});

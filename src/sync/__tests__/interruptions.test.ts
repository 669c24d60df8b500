import { buildEntry } from '../../../test/builders';
import { signInWithCode } from '../../../test/createSubscriberPlatform';
import {
  addValue,
  createSyncFixture,
  flushPromises,
} from '../../../test/fixtures/createSyncFixture';
import { listVisibleValues } from '../../../test/fixtures/createTrackerFixture';

async function startSlowPull() {
  const fixture = await createSyncFixture();
  fixture.account.writeRows({ entries: [buildEntry({ value: 70 })] });
  fixture.server.holdResponses();
  const cycle = fixture.device.sync.syncNow();
  await flushPromises();
  return { ...fixture, cycle };
}

it('discards a page that arrives after a sign-out', async () => {
  const { device, server, cycle } = await startSlowPull();

  await device.signIn.signOut();
  server.recover();

  expect(await cycle).toBe('off');
  expect(listVisibleValues(device)).toEqual([]);
});

it('pulls all of another account that signs in, and nothing more of the first', async () => {
  const { device, server } = await startSlowPull();
  const otherAccount = server.getAccount('other@example.com');
  otherAccount.setSubscriptionActive(true);
  otherAccount.writeRows({ entries: [buildEntry({ value: 55 })] });

  await device.signIn.signOut();
  server.recover();
  await signInWithCode(device.signIn, 'other@example.com');
  await device.sync.syncNow();

  expect(listVisibleValues(device)).toEqual([55]);
});

it('pauses without waiting for a slow server', async () => {
  const { device } = await startSlowPull();

  await device.sync.pauseSync();

  expect(device.sync.store.getState()).toMatchObject({
    isSyncing: false,
    failureCount: 0,
  });
});

it('sends nothing while paused', async () => {
  const { device, server } = await createSyncFixture();
  await device.sync.pauseSync();

  await device.sync.syncNow();

  expect(server.requests).toEqual([]);
});

it('pushes the edits of a pause when it resumes', async () => {
  const { device, account } = await createSyncFixture();
  const resumeSync = await device.sync.pauseSync();
  addValue(device, 74);

  resumeSync();
  await flushPromises();

  expect(account.listRows().entries).toMatchObject([{ value: 74 }]);
});

it('answers syncNow during a cycle with a new cycle', async () => {
  const { device, server, account } = await startSlowPull();
  account.writeRows({ entries: [buildEntry({ value: 71 })] });

  const secondCycle = device.sync.syncNow();
  server.recover();
  await secondCycle;

  expect(listVisibleValues(device)).toContain(71);
});

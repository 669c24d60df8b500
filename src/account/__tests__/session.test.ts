import { buildDashboard } from '../../../test/builders';
import { signInWithCode } from '../../../test/createSubscriberPlatform';
import {
  addValue,
  createSignedOutFixture,
  createSyncFixture,
  flushPromises,
  launchDevice,
} from '../../../test/fixtures/createSyncFixture';
import { listVisibleValues } from '../../../test/fixtures/createTrackerFixture';
import { startAccountServices } from '../createAccountServices';

it('keeps the token in the keystore and out of storage', async () => {
  const { device, account } = createSignedOutFixture();

  await signInWithCode(device.signIn);

  const [token] = account.tokens;
  const { keystore, storage } = device.platform;
  expect(await keystore.getToken()).toBe(token);
  expect(
    storage.records.listKeys().map(storage.records.getString).join(),
  ).not.toContain(token);
});

it('stays signed out when the keystore refuses the token', async () => {
  const { device } = createSignedOutFixture();
  jest
    .spyOn(device.platform.keystore, 'setToken')
    .mockRejectedValue(new Error('Locked'));

  await expect(signInWithCode(device.signIn)).rejects.toThrow('Locked');

  expect(device.session.store.getState().account).toBeNull();
});

it('ends the session on the server and in the keystore on sign-out', async () => {
  const { device, account } = await createSyncFixture();

  await device.signIn.signOut();
  await flushPromises();

  expect(account.tokens.size).toBe(0);
  expect(await device.platform.keystore.getToken()).toBeNull();
});

it('signs out offline and keeps unsent values', async () => {
  const { device } = await createSyncFixture();
  device.platform.network.setOnline(false);
  addValue(device, 74);

  await device.signIn.signOut();

  const restartedDevice = launchDevice(device.platform);
  expect(restartedDevice.session.store.getState().account).toBeNull();
  expect(listVisibleValues(restartedDevice)).toEqual([74]);
});

it('signs out when the keystore is unreadable', async () => {
  const { device } = await createSyncFixture();
  jest
    .spyOn(device.platform.keystore, 'getToken')
    .mockRejectedValue(new Error('Corrupt'));

  await device.signIn.signOut();

  expect(device.session.store.getState().account).toBeNull();
});

it('removes a token that outlived an uninstall', async () => {
  const { device } = createSignedOutFixture();
  await device.platform.keystore.setToken('old-token');

  await device.session.reconcileKeystore();

  expect(await device.platform.keystore.getToken()).toBeNull();
});

it('is signed out after a device restore that brought no token', async () => {
  const { device } = await createSyncFixture();
  await device.platform.keystore.removeToken();

  await device.session.reconcileKeystore();

  expect(device.session.store.getState()).toMatchObject({
    account: null,
    expiredAccount: { email: 'name@example.com' },
  });
});

it('stays signed in when the keystore is locked at launch', async () => {
  const { device } = await createSyncFixture();
  jest
    .spyOn(device.platform.keystore, 'getToken')
    .mockRejectedValueOnce(new Error('Locked'));

  await device.session.reconcileKeystore();

  expect(await device.sync.syncNow()).toBe('synced');
});

it('sends no request while signed out', async () => {
  const { device, server } = createSignedOutFixture();
  const stopServices = startAccountServices(device);

  device.tracker.saveRows({ dashboards: [buildDashboard()] });
  device.platform.lifecycle.enterForeground();
  await device.subscription.purchaseSubscription();
  await device.sync.syncNow();
  stopServices();

  expect(server.requests).toEqual([]);
});

it('reports the time zone at sign-in', async () => {
  const { device, server } = createSignedOutFixture();
  device.platform.locale.updateSettings({ timeZone: 'Asia/Tokyo' });

  await signInWithCode(device.signIn);

  expect(server.requests).toContainEqual(
    expect.objectContaining({ body: { timeZone: 'Asia/Tokyo' } }),
  );
});

it('signs in from a time zone that the server does not know', async () => {
  const { device } = createSignedOutFixture();
  device.platform.locale.updateSettings({ timeZone: 'GMT+05:30' });

  await signInWithCode(device.signIn);

  expect(device.session.store.getState().account?.email).toBe(
    'name@example.com',
  );
});

it('reports a new time zone once', async () => {
  const { device, server } = await createSyncFixture();
  const stopFunctions = [device.calendar.start(), startAccountServices(device)];

  device.platform.locale.updateSettings({ timeZone: 'Asia/Tokyo' });
  device.platform.lifecycle.enterForeground();
  await flushPromises();
  device.platform.lifecycle.enterForeground();
  await flushPromises();
  stopFunctions.forEach(stopService => stopService());

  expect(
    server.requests.filter(
      ({ endpoint }) => endpoint === 'PUT /account/time-zone',
    ),
  ).toMatchObject([{ body: { timeZone: 'Asia/Tokyo' } }]);
});

import { signInWithCode } from '../../../test/createSubscriberPlatform';
import {
  addValue,
  createSignedOutFixture,
  createSyncFixture,
  launchDevice,
  type SyncDevice,
} from '../../../test/fixtures/createSyncFixture';
import { getAccessLevel } from '../accountState';
import { startAccountServices } from '../createAccountServices';

beforeEach(() => {
  jest.useFakeTimers();
});
afterEach(() => {
  jest.useRealTimers();
});

function readAccessLevel({ session }: SyncDevice) {
  return getAccessLevel(session.store.getState());
}

it('remembers a purchase from before the sign-in across a restart', async () => {
  const { device } = createSignedOutFixture();

  await device.subscription.purchaseSubscription();

  expect(readAccessLevel(launchDevice(device.platform))).toBe('signedOut');
});

it('sends an earlier purchase to the server at sign-in', async () => {
  const { device, account } = createSignedOutFixture();
  await device.subscription.purchaseSubscription();

  await signInWithCode(device.signIn);

  expect(account.subscription.active).toBe(true);
});

it('activates a pending purchase when the store approves it', async () => {
  const { device, account } = createSignedOutFixture();
  await signInWithCode(device.signIn);
  startAccountServices(device);

  device.platform.billing.grantPurchase();
  await jest.advanceTimersByTimeAsync(0);

  expect(account.subscription.active).toBe(true);
});

describe('a purchase while the server is down', () => {
  async function purchaseDuringOutage() {
    const fixture = createSignedOutFixture();
    await signInWithCode(fixture.device.signIn);
    startAccountServices(fixture.device);
    fixture.server.failWithStatus(503);
    await fixture.device.subscription.purchaseSubscription();
    return fixture;
  }

  it('leaves the paywall', async () => {
    const { device } = await purchaseDuringOutage();

    expect(readAccessLevel(device)).toBe('active');
  });

  it('reaches the server 30 seconds later', async () => {
    const { server, account } = await purchaseDuringOutage();

    server.recover();
    await jest.advanceTimersByTimeAsync(30_000);

    expect(account.subscription.active).toBe(true);
  });
});

describe('a purchase that serves another account', () => {
  async function switchAccount() {
    const { device } = createSignedOutFixture();
    await signInWithCode(device.signIn);
    await device.subscription.purchaseSubscription();
    await device.signIn.signOut();
    await signInWithCode(device.signIn, 'other@example.com');
    return device;
  }

  it('does not move at sign-in', async () => {
    const device = await switchAccount();

    expect(readAccessLevel(device)).toBe('free');
  });

  it('moves on Restore', async () => {
    const device = await switchAccount();

    await device.subscription.restorePurchase();

    expect(device.session.store.getState().subscription.active).toBe(true);
  });
});

it('sends the receipt again when the server has missed a renewal', async () => {
  const { device, server, account } = createSignedOutFixture();
  await device.subscription.purchaseSubscription();
  await signInWithCode(device.signIn);
  account.setSubscriptionActive(false);

  await device.subscription.refreshSubscription();

  expect(server.requests.at(-1)?.endpoint).toBe('POST /subscription/verify');
});

it('keeps a subscription from another device when this store account has none', async () => {
  const { device } = await createSyncFixture();
  startAccountServices(device);

  device.platform.billing.expirePurchase();
  await jest.advanceTimersByTimeAsync(0);

  expect(readAccessLevel(device)).toBe('active');
});

it('keeps the cached state when the store is unavailable', async () => {
  const { device } = createSignedOutFixture();
  await device.subscription.purchaseSubscription();
  device.platform.billing.setMode('unavailable');

  await expect(device.subscription.restorePurchase()).rejects.toThrow(
    'unavailable',
  );

  expect(readAccessLevel(device)).toBe('signedOut');
});

it('pushes the edits of an expired period after a renewal', async () => {
  const { device, account } = await createSyncFixture();
  account.setSubscriptionActive(false);
  startAccountServices(device);
  addValue(device, 74);
  await jest.advanceTimersByTimeAsync(1000);

  await device.subscription.purchaseSubscription();
  await jest.advanceTimersByTimeAsync(0);

  expect(account.listRows().entries).toMatchObject([{ value: 74 }]);
});

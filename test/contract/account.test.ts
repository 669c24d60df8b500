import { subscriptionSchema } from '@rangeline/core';
import { randomUUID } from 'node:crypto';
import type { SyncDevice } from '../fixtures/createSyncFixture';
import { BACKENDS, setUpBackend } from './backends';

const INVALID_CODE = { status: 401, code: 'invalid_code' };
const UNAUTHORIZED = { status: 401, code: 'unauthorized' };

function fetchSubscription({ api }: SyncDevice) {
  return api.requestJson(
    { method: 'GET', url: '/subscription' },
    subscriptionSchema,
  );
}

function verifyReceipt(
  { api }: SyncDevice,
  receipt: string,
  isRestore = false,
) {
  const data = { store: 'apple', receipt, isRestore };
  return api.requestJson(
    { method: 'POST', url: '/subscription/verify', data },
    subscriptionSchema,
  );
}

describe.each(BACKENDS)('$name', ({ startBackend }) => {
  const { createDevice, requestCode, signInDevice, signInSubscriber } =
    setUpBackend(startBackend);

  it('signs " Name@Example.com " with a code like "123 456" in to name@example.com', async () => {
    const { session } = await signInDevice('name@example.com');
    const { signIn, code } = await requestCode('name@example.com');

    const { account } = await signIn.verifyCode(
      ' Name@Example.com ',
      `${code.slice(0, 3)} ${code.slice(3)}`,
    );

    expect(account).toEqual(session.store.getState().account);
  });

  it('refuses a malformed email address', async () => {
    await expect(
      createDevice().signIn.requestCode('name@'),
    ).rejects.toMatchObject({ status: 400, code: 'invalid_request' });
  });

  it('accepts a code once', async () => {
    const { signIn, email, code } = await signInDevice();

    await expect(signIn.verifyCode(email, code)).rejects.toMatchObject(
      INVALID_CODE,
    );
  });

  it('refuses the right code after five wrong ones', async () => {
    const { signIn, email, code } = await requestCode();
    const wrongCodes = Array(5).fill(code === '000000' ? '111111' : '000000');
    await Promise.allSettled(
      wrongCodes.map(wrongCode => signIn.verifyCode(email, wrongCode)),
    );

    await expect(signIn.verifyCode(email, code)).rejects.toMatchObject(
      INVALID_CODE,
    );
  });

  it('refuses a token after its sign-out', async () => {
    const device = await signInDevice();

    await device.api.sendRequest({ method: 'POST', url: '/auth/sign-out' });

    await expect(fetchSubscription(device)).rejects.toMatchObject(UNAUTHORIZED);
  });

  it.each(['/account/data', '/account'])(
    'signs other devices out on DELETE %s',
    async url => {
      const { api, email } = await signInDevice();
      const otherDevice = await signInDevice(email);

      await api.sendRequest({ method: 'DELETE', url });

      await expect(fetchSubscription(otherDevice)).rejects.toMatchObject(
        UNAUTHORIZED,
      );
    },
  );

  it('accepts a time zone', async () => {
    const { api } = await signInDevice();

    await expect(
      api.sendRequest({
        method: 'PUT',
        url: '/account/time-zone',
        data: { timeZone: 'Asia/Tokyo' },
      }),
    ).resolves.toBeUndefined();
  });

  it('reports no subscription for a new account', async () => {
    expect(await fetchSubscription(await signInDevice())).toEqual({
      active: false,
      expiresAt: null,
      productId: null,
      willRenew: false,
    });
  });

  it('reports a subscription to a device without the receipt', async () => {
    const { email } = await signInSubscriber();

    expect(await fetchSubscription(await signInDevice(email))).toMatchObject({
      active: true,
      productId: 'app.rangeline.plus.monthly',
    });
  });

  it('refuses a receipt that no store issued', async () => {
    await expect(
      verifyReceipt(await signInDevice(), 'made-up'),
    ).rejects.toMatchObject({ status: 400, code: 'invalid_receipt' });
  });

  it('refuses a receipt that serves another account', async () => {
    const receipt = `dev:${randomUUID()}`;
    await verifyReceipt(await signInDevice(), receipt);

    await expect(
      verifyReceipt(await signInDevice(), receipt),
    ).rejects.toMatchObject({ status: 409, code: 'purchase_in_use' });
  });

  it('takes a restored purchase from its previous account', async () => {
    const receipt = `dev:${randomUUID()}`;
    const previousOwner = await signInDevice();
    await verifyReceipt(previousOwner, receipt);

    await verifyReceipt(await signInDevice(), receipt, true);

    expect(await fetchSubscription(previousOwner)).toMatchObject({
      active: false,
    });
  });
});

import type { DevBackend } from '../../dev/server/startDevBackend';
import { signInSubscriber } from './accountActions';
import { getConsentButton } from './connectionActions';
import { expect, test, type Device } from './harness';

function getScale({ fakeProviders }: DevBackend) {
  return fakeProviders.providers.find(
    ({ service }) => service.id === 'demo-scale',
  )!;
}

function addWeighIn(backend: DevBackend, pounds: number) {
  const { samples, clock } = getScale(backend);
  const recordedAt = clock.getCurrentTime().toISOString();
  samples.upsertSample('weight', {
    externalId: recordedAt,
    value: pounds,
    recordedAt,
  });
}

/** Connects Demo Scale, tracks its weight in kg, and ends on the new metric's detail. */
async function connectAndTrackWeight(device: Device) {
  await device.openLink('connections');
  await device.pressButton('Connect Demo Scale');
  await getConsentButton(device, 'Allow').click();
  await device.pressButton('Track Body weight');
  await device.selectOption('kg');
  await device.pressButton('Save');
  await device.getButton(/ kg, .*Demo Scale$/).waitFor();
}

async function openConnection(device: Device) {
  await device.openLink('connections/demo-scale');
  await device.getText('Up to date').waitFor();
}

test.afterEach(({ backend }) => getScale(backend).resetState());

test('connects a service and shows its values in the chosen unit', async ({
  openDevice,
  backend,
}) => {
  const device = await openDevice();
  await signInSubscriber(device, backend);
  addWeighIn(backend, 200);

  await connectAndTrackWeight(device);

  await expect(device.getButton(/90\.7 kg.*Demo Scale$/)).toBeVisible();
});

test('shows imported values on a second device', async ({
  openDevice,
  backend,
}) => {
  const phone = await openDevice();
  const { email } = await signInSubscriber(phone, backend);
  addWeighIn(backend, 200);
  await connectAndTrackWeight(phone);

  const secondPhone = await openDevice();
  await signInSubscriber(secondPhone, backend, email);

  await expect(secondPhone.getText('90.7')).toBeVisible();
});

test('fills the gap when revoked access is reconnected', async ({
  openDevice,
  backend,
}) => {
  const device = await openDevice();
  await signInSubscriber(device, backend);
  await connectAndTrackWeight(device);
  await openConnection(device);
  getScale(backend).grants.revokeAllGrants();
  addWeighIn(backend, 200);
  await device.pressButton('Sync now');

  await device.pressButton('Reconnect Demo Scale');
  await getConsentButton(device, 'Allow').click();

  await expect(device.getButton(/^Body weight.*90\.7/)).toBeVisible();
});

test('keeps the values after a disconnect and marks them as stale', async ({
  openDevice,
  backend,
}) => {
  const device = await openDevice();
  await signInSubscriber(device, backend);
  addWeighIn(backend, 200);
  await connectAndTrackWeight(device);
  await openConnection(device);

  await device.pressButton('Disconnect Demo Scale');
  await device.pressButton('Disconnect');
  await device.pressButton(/^Body weight.*90\.7/);

  await expect(
    device.getText(/^Demo Scale is disconnected, so no new values/),
  ).toBeVisible();
});

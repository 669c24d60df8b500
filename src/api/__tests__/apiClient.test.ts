import { z } from 'zod';
import { createHttpClient } from '../../../dev/fakes/server/createHttpClient';
import { FakeHttpError } from '../../../dev/fakes/server/FakeHttpError';
import { signInWithCode } from '../../../test/createSubscriberPlatform';
import {
  createSyncFixture,
  flushPromises,
} from '../../../test/fixtures/createSyncFixture';

const REQUEST = { method: 'GET', url: '/example' };

it('rejects with the code and status of an error response', async () => {
  const { device, server } = await createSyncFixture();
  server.addRoute('GET /example', () => {
    throw new FakeHttpError(409, 'example_conflict');
  });

  await expect(device.api.sendRequest(REQUEST)).rejects.toMatchObject({
    code: 'example_conflict',
    status: 409,
    isOffline: false,
  });
});

it('rejects a body that does not match the schema', async () => {
  const { device, server } = await createSyncFixture();
  server.addRoute('GET /example', () => ({ count: 'three' }));

  await expect(
    device.api.requestJson(REQUEST, z.object({ count: z.number() })),
  ).rejects.toMatchObject({ code: 'invalid_response' });
});

it('sends nothing while the device is offline', async () => {
  const { device, server } = await createSyncFixture();
  device.platform.network.setOnline(false);

  await expect(device.api.sendRequest(REQUEST)).rejects.toMatchObject({
    code: 'offline',
    isOffline: true,
  });
  expect(server.requests).toEqual([]);
});

it('reports a lost response as unreachable', async () => {
  const { device, server } = await createSyncFixture();
  server.loseResponses();

  await expect(device.api.sendRequest(REQUEST)).rejects.toMatchObject({
    code: 'unreachable',
    isOffline: true,
  });
});

it('reports the error page of a proxy as an invalid response', async () => {
  const { device } = await createSyncFixture();
  device.platform.httpClient = createHttpClient(async () => ({
    status: 502,
    body: '<h1>Bad Gateway</h1>',
  }));

  await expect(device.api.sendRequest(REQUEST)).rejects.toMatchObject({
    code: 'invalid_response',
    status: 502,
  });
});

it('does not end a new session for a late 401 of the previous one', async () => {
  const { device, server } = await createSyncFixture();
  let refuseRequest!: (error: Error) => void;
  server.addRoute(
    'GET /example',
    () => new Promise((_resolve, reject) => (refuseRequest = reject)),
  );
  const response = device.api.sendRequest(REQUEST);
  await flushPromises();
  await device.signIn.signOut();
  await signInWithCode(device.signIn, 'other@example.com');

  refuseRequest(new FakeHttpError(401, 'unauthorized'));

  await expect(response).rejects.toMatchObject({ code: 'signed_out' });
  expect(device.session.store.getState().account?.email).toBe(
    'other@example.com',
  );
});

import { DAY_MS } from '@rangeline/core';
import {
  startTestServer,
  type TestServer,
} from '../../../../test/server/testServer';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ runsWorkers: true });
  return server.stop;
});

it.each([
  ['refresh-purchases', '* * * * *'],
  ['delete-expired-credentials', '0 * * * *'],
])('schedules %s at "%s"', async (name, cron) => {
  const schedules = await server.dependencies.jobQueue.getSchedules();

  expect(schedules).toContainEqual(expect.objectContaining({ name, cron }));
});

it('notices a refund when the refresh job runs', async () => {
  const user = await server.createSubscriber();
  server.fakeStore.setPurchase(`dev:${user.accountId}`, { isActive: false });
  server.clock.advanceBy(DAY_MS);

  await server.dependencies.jobQueue.send('refresh-purchases', {});

  await expect
    .poll(async () => (await user.get('/subscription')).body.active, {
      timeout: 30_000,
    })
    .toBe(false);
});

import {
  pullResponseSchema,
  pushResponseSchema,
  type RowSet,
} from '@rangeline/core';
import {
  buildDailyEntries,
  buildDashboard,
  buildEntry,
  buildMetric,
  buildMilestone,
  NOW,
} from '../builders';
import type { SyncDevice } from '../fixtures/createSyncFixture';
import { BACKENDS, setUpBackend } from './backends';

function pushRows({ api }: SyncDevice, data: Partial<RowSet>) {
  return api.requestJson(
    { method: 'POST', url: '/sync/push', data },
    pushResponseSchema,
  );
}

function pullRows({ api }: SyncDevice, since?: string) {
  return api.requestJson(
    { method: 'GET', url: '/sync/pull', params: { since } },
    pullResponseSchema,
  );
}

describe.each(BACKENDS)('$name', ({ startBackend }) => {
  const { signInDevice, signInSubscriber } = setUpBackend(startBackend);

  it('needs a subscription', async () => {
    await expect(pullRows(await signInDevice())).rejects.toMatchObject({
      status: 402,
      code: 'subscription_required',
    });
  });

  it('returns the rows of every table unchanged', async () => {
    const device = await signInSubscriber();
    const rows = {
      dashboards: [buildDashboard()],
      metrics: [buildMetric({ rangeMin: 70 })],
      milestones: [buildMilestone({ deletedAt: NOW })],
      entries: [buildEntry({ value: 61.9000015, note: 'Café ☕' })],
    };

    await pushRows(device, rows);

    expect(await pullRows(device)).toMatchObject(rows);
  });

  it('returns only the changes after a cursor', async () => {
    const device = await signInSubscriber();
    await pushRows(device, { entries: [buildEntry({ value: 1 })] });
    const { cursor } = await pullRows(device);

    await pushRows(device, { entries: [buildEntry({ value: 2 })] });

    expect(await pullRows(device, cursor)).toMatchObject({
      entries: [{ value: 2 }],
      hasMore: false,
    });
  });

  it('returns pages of 1,000 rows', async () => {
    const device = await signInSubscriber();
    await pushRows(device, { entries: buildDailyEntries(Array(1000).fill(1)) });
    await pushRows(device, { entries: buildDailyEntries([2, 3]) });

    const { entries, hasMore, remainingCount } = await pullRows(device);

    expect([entries.length, hasMore, remainingCount]).toEqual([1000, true, 2]);
  });

  it.each([
    {
      conflict: 'is older',
      updatedAt: '2025-01-01T00:00:00.000Z',
      isUserEdited: true,
    },
    { conflict: 'ties', updatedAt: NOW, isUserEdited: true },
    {
      conflict: 'is a later import',
      updatedAt: '2028-01-01T00:00:00.000Z',
      isUserEdited: false,
    },
  ])(
    'returns the stored row for a push that $conflict',
    async ({ updatedAt, isUserEdited }) => {
      const device = await signInSubscriber();
      const storedEntry = buildEntry({
        value: 1,
        updatedAt: NOW,
        isUserEdited: true,
      });
      await pushRows(device, { entries: [storedEntry] });

      const { supersededRows } = await pushRows(device, {
        entries: [{ ...storedEntry, value: 2, updatedAt, isUserEdited }],
      });

      expect(supersededRows.entries).toEqual([storedEntry]);
    },
  );

  it('rejects an invalid row alone', async () => {
    const device = await signInSubscriber();
    const invalidEntry = buildEntry({ value: 1e15 });

    const { rejectedRows } = await pushRows(device, {
      entries: [invalidEntry, buildEntry({ value: 74 })],
    });

    expect(rejectedRows).toMatchObject([
      { id: invalidEntry.id, code: 'invalid_row' },
    ]);
    expect(await pullRows(device)).toMatchObject({ entries: [{ value: 74 }] });
  });

  it('refuses a push of 1,001 rows', async () => {
    const entries = buildDailyEntries(Array(1001).fill(1));

    await expect(
      pushRows(await signInSubscriber(), { entries }),
    ).rejects.toMatchObject({ status: 400, code: 'invalid_request' });
  });

  it.each(['999', 'yesterday'])('refuses the cursor %s', async cursor => {
    await expect(
      pullRows(await signInSubscriber(), cursor),
    ).rejects.toMatchObject({ status: 400, code: 'invalid_cursor' });
  });

  it('returns no row of another account', async () => {
    await pushRows(await signInSubscriber(), { entries: [buildEntry()] });

    expect(await pullRows(await signInSubscriber())).toMatchObject({
      entries: [],
    });
  });

  it('returns no row after DELETE /account/data', async () => {
    const device = await signInSubscriber();
    await pushRows(device, { entries: [buildEntry()] });

    await device.api.sendRequest({ method: 'DELETE', url: '/account/data' });

    expect(await pullRows(await signInDevice(device.email))).toMatchObject({
      entries: [],
    });
  });
});

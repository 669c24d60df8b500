import { NO_SUBSCRIPTION } from '@rangeline/core';
import { NOW } from '../../../../test/builders';
import { createTestFormatter } from '../../../../test/createTestFormatter';
import { accountStateSchema } from '../../../account/accountState';
import type { SyncStatus } from '../../../sync/syncStatus';
import { describePlan } from '../describePlan';
import { describeSync } from '../describeSync';

const formatter = createTestFormatter();
const SUBSCRIPTION = {
  active: true,
  willRenew: true,
  productId: 'plus',
  expiresAt: '2027-02-02T10:00:00.000Z',
};
const SUBSCRIBER = accountStateSchema.parse({
  account: { userId: '1', email: 'name@example.com' },
  subscription: SUBSCRIPTION,
});
const SYNCED: SyncStatus = {
  isOnline: true,
  isSyncing: false,
  pendingCount: 0,
  rejectedCount: 0,
  failureCount: 0,
  lastSyncAt: '2027-01-09T09:37:00.000Z',
  progress: null,
};

function describeStatus(status = {}, state = {}) {
  return describeSync(
    { ...SUBSCRIBER, ...state },
    { ...SYNCED, ...status },
    formatter,
    new Date(NOW),
  );
}

it.each([
  { expectedLabels: ['Synced 4 min ago'] },
  { status: { isSyncing: true }, expectedLabels: ['Syncing'] },
  { status: { pendingCount: 3 }, expectedLabels: ['Pending 3'] },
  { status: { isOnline: false }, expectedLabels: ['Offline'] },
  {
    status: { isOnline: false, pendingCount: 1 },
    expectedLabels: ['Offline', 'Pending 1'],
  },
  {
    status: { failureCount: 1, pendingCount: 3 },
    expectedLabels: ['Retrying', 'Pending 3'],
  },
  {
    status: { pendingCount: 1200, rejectedCount: 2 },
    expectedLabels: ['Pending 1,200', '2 not synced'],
  },
  { state: { account: null }, expectedLabels: ['Signed out'] },
  {
    state: { subscription: { ...SUBSCRIPTION, active: false } },
    expectedLabels: ['Expired'],
  },
])(
  'shows the sync badges $expectedLabels',
  ({ status, state, expectedLabels }) => {
    expect(
      describeStatus(status, state).badges.map(badge => badge.label),
    ).toEqual(expectedLabels);
  },
);

it('shows the progress of a long sync', () => {
  const progress = {
    direction: 'download',
    completedCount: 41_000,
    totalCount: 100_000,
  };

  expect(describeStatus({ progress }).progress).toEqual({
    label: 'Downloading 41,000 of 100,000',
    fraction: 0.41,
  });
});

it.each([
  [SUBSCRIPTION, 'Rangeline Plus · renews February\u00A02'],
  [
    { ...SUBSCRIPTION, willRenew: false },
    'Rangeline Plus · ends February\u00A02',
  ],
  [{ ...SUBSCRIPTION, active: false }, 'Rangeline Plus has expired'],
  [NO_SUBSCRIPTION, 'Free · your data stays on this device'],
])('describes the subscription %j as "%s"', (subscription, expectedText) => {
  expect(describePlan({ ...SUBSCRIBER, subscription }, formatter)).toBe(
    expectedText,
  );
});

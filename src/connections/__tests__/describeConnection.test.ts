import { NOW } from '../../../test/builders';
import {
  buildProvider,
  IMPORTING,
  REVOKED,
  SLOW,
  UNAVAILABLE,
} from '../../../test/fixtures/connectionBuilders';
import { createTestFormatter } from '../../../test/createTestFormatter';
import { describeConnection } from '../describeConnection';

const formatter = createTestFormatter();
const QUEUED = { currentRun: { state: 'queued', since: NOW } };
const SYNCED_YESTERDAY = { lastSyncAt: '2027-01-08T09:00:00.000Z' };

function describeScale(connection, context = {}) {
  return describeConnection(
    buildProvider(connection),
    {
      hasSubscription: true,
      checkedAt: NOW,
      loadError: null,
      linkedMetricCount: 2,
      currentTime: new Date(NOW),
      ...context,
    },
    formatter,
  );
}

it.each([
  ['no connection', 'disconnected', null, {}],
  ['a recent sync', 'active', {}, {}],
  ['a queued run', 'syncing', QUEUED, {}],
  ['a run with incomplete history', 'importing', IMPORTING, {}],
  ['a long import that advances', 'importing', { ...IMPORTING, ...SLOW }, {}],
  [
    'an import that has been queued for a minute',
    'slow',
    { ...IMPORTING, currentRun: { ...SLOW.currentRun, state: 'queued' } },
    {},
  ],
  ['a run that began a minute ago', 'slow', SLOW, {}],
  [
    'a run last seen before going offline',
    'active',
    SLOW,
    { loadError: 'offline' },
  ],
  ['a failed run', 'error', UNAVAILABLE, {}],
  ['the retry of a failed run', 'error', { ...UNAVAILABLE, ...QUEUED }, {}],
  ['revoked access', 'revoked', REVOKED, {}],
  ['a lapsed subscription', 'paused', REVOKED, { hasSubscription: false }],
  ['a day without a sync', 'overdue', SYNCED_YESTERDAY, {}],
  [
    'an old cache before its first refresh',
    'active',
    SYNCED_YESTERDAY,
    { checkedAt: null },
  ],
])('classifies %s as %s', (_, expectedState, connection, context) => {
  expect(describeScale(connection, context).state).toBe(expectedState);
});

it.each([
  ['Body weight, Body fat, Steps', null, {}],
  ['Synced 4 min ago · 2\u00A0metrics', {}, {}],
  ['Choose what to track', {}, { linkedMetricCount: 0 }],
  ['Back to March 2026 · 1,240\u00A0values', IMPORTING, {}],
  ['Synced 4 min ago', SLOW, {}],
  ['Synced on January 6', REVOKED, {}],
  ['Not synced yet', { ...UNAVAILABLE, lastSyncAt: null }, {}],
])(
  'summarizes a connection as "%s"',
  (expectedSummary, connection, context) => {
    expect(describeScale(connection, context).summary).toBe(expectedSummary);
  },
);

it.each([
  ['today', '2027-01-09T10:05:00.000Z', /We will try again at 10:05\sAM\.$/],
  [
    'on another day',
    '2027-01-11T08:00:00.000Z',
    /We will try again on January 11 at 8:00\sAM\.$/,
  ],
  ['in the past', '2027-01-09T09:00:00.000Z', /We are trying again\.$/],
])(
  'says what comes next when the retry is %s',
  (_, nextSyncAt, expectedEnding) => {
    const { problem } = describeScale({ ...UNAVAILABLE, nextSyncAt });

    expect(problem?.message).toMatch(expectedEnding);
  },
);

it.each([
  ['access_refused', 'reconnect'],
  ['rate_limited', null],
  ['provider_timeout', null],
])('maps the error %s to the repair %s', (errorCode, expectedRepair) => {
  const { problem } = describeScale({ ...UNAVAILABLE, errorCode });

  expect(problem?.repair).toBe(expectedRepair);
});

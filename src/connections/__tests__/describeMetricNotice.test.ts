import { METRIC_ID, NOW } from '../../../test/builders';
import {
  buildLinkedMetric,
  buildProvider,
  IMPORTING,
  REVOKED,
  UNAVAILABLE,
} from '../../../test/fixtures/connectionBuilders';
import { createTestFormatter } from '../../../test/createTestFormatter';
import { describeMetricNotice } from '../describeMetricNotice';

const formatter = createTestFormatter();

function describeNotice({ metric = {}, connection = {}, ...context }) {
  return describeMetricNotice(
    buildLinkedMetric(metric),
    {
      providers: [buildProvider(connection)],
      checkedAt: NOW,
      loadError: null,
      isSignedIn: true,
      hasSubscription: true,
      ...context,
    },
    formatter,
  );
}

it.each([
  ['Access ended', 'reconnect', { connection: REVOKED }],
  ['Problem', 'showConnection', { connection: UNAVAILABLE }],
  ['Disconnected', 'connect', { connection: null }],
  ['Paused', 'renew', { hasSubscription: false }],
  ['Signed out', 'signIn', { isSignedIn: false }],
  ['Not shared', 'reconnect', { connection: { deniedStreamKeys: ['weight'] } }],
  ['No source', 'editMetric', { providers: [] }],
  ['Check unit', 'chooseUnit', { metric: { unit: 'km' } }],
  ['Not checked', 'showConnection', { providers: null, loadError: 'failed' }],
  [
    'Not current',
    'showConnection',
    { loadError: 'offline', checkedAt: '2027-01-10T09:41:00.000Z' },
  ],
])('marks a metric "%s" with the repair %s', (label, repair, scenario) => {
  expect(describeNotice(scenario)).toMatchObject({ label, repair });
});

it.each([
  ['its connection is active', {}],
  ['it is manual', { metric: { source: 'manual' }, isSignedIn: false }],
  [
    'another metric is importing',
    { metric: { id: 'other' }, connection: IMPORTING },
  ],
  ['the list is still loading', { providers: null }],
  [
    'another stream is not shared',
    { connection: { deniedStreamKeys: ['steps'] } },
  ],
  [
    'another metric has an incompatible unit',
    { connection: { ...UNAVAILABLE, errorCode: 'incompatible_unit' } },
  ],
])('does not mark a metric when %s', (_, scenario) => {
  expect(describeNotice(scenario)).toBeNull();
});

it("reports the metric's own progress, not the connection's", () => {
  const importProgress = {
    ...IMPORTING.importProgress,
    fraction: 0.5,
    fractionsByMetricId: { [METRIC_ID]: 0.25, other: 0.75 },
  };

  const notice = describeNotice({
    connection: { ...IMPORTING, importProgress },
  });

  expect(notice).toMatchObject({
    message: 'Importing history from Demo Scale',
    progressFraction: 0.25,
  });
});

it('keeps marking a failed sync while another metric is importing', () => {
  const notice = describeNotice({
    metric: { id: 'other' },
    connection: { ...UNAVAILABLE, ...IMPORTING },
  });

  expect(notice?.label).toBe('Problem');
});

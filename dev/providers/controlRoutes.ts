import {
  DAY_MS,
  formatUtcDate,
  localDateSchema,
  roundValue,
} from '@rangeline/core';
import type { App } from '../../server/src/http/App';
import { HttpError } from '../../server/src/http/HttpError';
import {
  addSampleRequestSchema,
  setModeRequestSchema,
  type ProviderControlState,
  type ProviderMode,
} from './controlContract';
import type { FakeProvider } from './FakeProvider';
import {
  delayResponse,
  respondWithRateLimit,
  respondWithStatus,
  stallResponse,
  type Fault,
} from './faults';
import type { FakeProviders } from './startFakeProviders';

const FAULTS_BY_MODE: Record<ProviderMode, Fault> = {
  healthy: () => undefined,
  slow: delayResponse(3000),
  stalled: stallResponse(),
  unavailable: respondWithStatus(503),
  refusing: respondWithStatus(403),
  'rate-limited': respondWithRateLimit('60'),
};

/** Defaults to the first stream, and to a value 1% above that stream's latest. */
function addCurrentSample(
  { service, samples, clock }: FakeProvider,
  streamKey = service.streams[0].key,
  value?: number,
): void {
  const stream = service.streams.find(({ key }) => key === streamKey);
  if (!stream) {
    throw new HttpError(
      404,
      'stream_not_found',
      `${service.id} has no stream "${streamKey}"`,
    );
  }
  const now = clock.getCurrentTime();
  const nowMs = now.getTime();
  const latestSample = samples
    .listSamples(stream, nowMs - 30 * DAY_MS, nowMs)
    .at(-1);
  const isDateOnly = localDateSchema.safeParse(
    latestSample?.recordedAt,
  ).success;
  const recordedAt = isDateOnly ? formatUtcDate(nowMs) : now.toISOString();
  samples.upsertSample(streamKey, {
    externalId: recordedAt,
    value: value ?? roundValue((latestSample?.value ?? 1) * 1.01),
    recordedAt,
  });
}

/** The routes with which the dev panel changes the fake providers. */
export function registerProviderControls(
  app: App,
  { providers }: FakeProviders,
): void {
  const states: ProviderControlState[] = [];
  app.get('/dev/providers', () => states);

  for (const provider of providers) {
    const { id, name } = provider.service;
    const state: ProviderControlState = { id, name, mode: 'healthy' };
    states.push(state);

    app.put(
      `/dev/providers/${id}/mode`,
      { schema: { body: setModeRequestSchema } },
      ({ body }, reply) => {
        state.mode = body.mode;
        provider.injectFault('account', FAULTS_BY_MODE[body.mode]);
        provider.injectFault('samples', FAULTS_BY_MODE[body.mode]);
        return reply.code(204).send();
      },
    );

    app.post(`/dev/providers/${id}/revoke`, (_request, reply) => {
      provider.grants.revokeAllGrants();
      return reply.code(204).send();
    });

    app.post(
      `/dev/providers/${id}/samples`,
      { schema: { body: addSampleRequestSchema } },
      ({ body }, reply) => {
        addCurrentSample(provider, body.streamKey, body.value);
        return reply.code(201).send();
      },
    );
  }
}

import type { preHandlerAsyncHookHandler } from 'fastify';
import type { HttpProviderDefinition } from '../../server/src/connections/providers/httpAdapter';
import type { Clock } from '../../server/src/clock';
import type { FakeService } from './FakeService';
import type { Endpoint, Fault } from './faults';
import { GrantStore } from './GrantStore';
import { SampleStore } from './SampleStore';

export const CLIENT_ID = 'rangeline';
export const CLIENT_SECRET = 'fakeclientsecret';

interface FaultSchedule {
  /** The number of requests that pass before the fault starts. */
  skipCount?: number;
  /** The number of requests that the fault affects; unlimited by default. */
  requestCount?: number;
}

type RequestParameters = Record<string, string>;

/** The state of one fake service: its grants, samples, faults and received requests. */
export class FakeProvider {
  grants: GrantStore;
  samples: SampleStore;
  private requests: { endpoint: Endpoint; parameters: RequestParameters }[] =
    [];
  private readonly faultsByEndpoint = new Map<Endpoint, Fault>();

  constructor(
    readonly service: FakeService,
    readonly clock: Clock,
    private readonly getOrigin: () => string,
  ) {
    this.grants = new GrantStore(clock);
    this.samples = new SampleStore(clock);
  }

  get issuer(): string {
    return `${this.getOrigin()}/${this.service.id}`;
  }

  /** What an operator would put into the provider file. */
  getDefinition(): HttpProviderDefinition {
    return {
      ...this.service,
      accountUrl: `${this.issuer}/account`,
      samplesUrl: `${this.issuer}/samples`,
      oauth: {
        issuer: this.issuer,
        authorizationUrl: `${this.issuer}/authorize`,
        tokenUrl: `${this.issuer}/token`,
        revocationUrl: `${this.issuer}/revoke`,
        clientId: CLIENT_ID,
        clientSecret: CLIENT_SECRET,
        clientAuthentication: 'client_secret_basic',
        additionalScopes: [],
        authorizationParameters: {},
      },
    };
  }

  /** Replaces the fault of `endpoint`. */
  injectFault(
    endpoint: Endpoint,
    fault: Fault,
    { skipCount = 0, requestCount = Infinity }: FaultSchedule = {},
  ): void {
    let nextIndex = -skipCount;
    this.faultsByEndpoint.set(endpoint, reply => {
      const index = nextIndex++;
      return index >= 0 && index < requestCount ? fault(reply) : undefined;
    });
  }

  clearFaults(): void {
    this.faultsByEndpoint.clear();
  }

  /** Returns the query or form parameters of each request to `endpoint`, oldest first. */
  listRequests(endpoint: Endpoint): RequestParameters[] {
    return this.requests
      .filter(request => request.endpoint === endpoint)
      .map(request => request.parameters);
  }

  clearRequests(): void {
    this.requests = [];
  }

  resetState(): void {
    this.grants = new GrantStore(this.clock);
    this.samples = new SampleStore(this.clock);
    this.clearFaults();
    this.clearRequests();
  }

  /** The hook records each request to `endpoint` and applies the endpoint's fault. */
  createRequestHook(endpoint: Endpoint): preHandlerAsyncHookHandler {
    return async ({ body, query }, reply) => {
      const parameters = { ...((body ?? query) as RequestParameters) };
      this.requests.push({ endpoint, parameters });
      await this.faultsByEndpoint.get(endpoint)?.(reply);
    };
  }
}

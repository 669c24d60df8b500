import { AxiosError, type AxiosInstance } from 'axios';
import type { Clock } from '../../../src/platform/clock/Clock';
import { createFakeAccount, type FakeAccount } from './createFakeAccount';
import { createHttpClient } from './createHttpClient';
import {
  createErrorResponse,
  createRouter,
  type FakeRequest,
  type FakeResponse,
  type Router,
} from './createRouter';
import { FakeHttpError } from './FakeHttpError';
import {
  addAccountRoutes,
  addSignInRoutes,
  addSubscriptionRoutes,
  addSyncRoutes,
} from './routes';

type Fault = { type: 'status'; status: number } | { type: 'lost' | 'held' };

/** The backend in memory, for the app's tests. Each fault lasts until `recover`. */
export interface FakeServer extends Pick<Router, 'addRoute'> {
  httpClient: AxiosInstance;
  /** Every request that arrived, oldest first. */
  requests: FakeRequest[];
  /** Creates the account if it is missing. */
  getAccount(email: string): FakeAccount;
  /** Answers with `status` without processing the requests. */
  failWithStatus(status: number): void;
  /** Processes requests, and then drops the connection. */
  loseResponses(): void;
  /** Processes requests, and delays their responses until `recover`. */
  holdResponses(): void;
  recover(): void;
}

export function createFakeServer(clock: Clock): FakeServer {
  const accountsByEmail = new Map<string, FakeAccount>();
  const requests: FakeRequest[] = [];
  const releaseFunctions: (() => void)[] = [];
  let fault: Fault | null = null;

  function getAccount(email: string): FakeAccount {
    const account =
      accountsByEmail.get(email) ?? createFakeAccount(email, clock);
    accountsByEmail.set(email, account);
    return account;
  }

  const router = createRouter(token =>
    [...accountsByEmail.values()].find(account => account.tokens.has(token)),
  );
  addSignInRoutes(router, getAccount);
  addSubscriptionRoutes(router);
  addSyncRoutes(router);
  addAccountRoutes(router, email => accountsByEmail.delete(email));

  async function handleRequest(request: FakeRequest): Promise<FakeResponse> {
    requests.push(request);
    if (fault?.type === 'status') {
      return createErrorResponse(
        new FakeHttpError(fault.status, 'injected_failure'),
      );
    }
    const response = await router.handleRequest(request);
    if (fault?.type === 'lost') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    if (fault?.type === 'held') {
      await new Promise<void>(resolve => releaseFunctions.push(resolve));
    }
    return response;
  }

  return {
    httpClient: createHttpClient(handleRequest),
    requests,
    getAccount,
    addRoute: router.addRoute,
    failWithStatus(status) {
      fault = { type: 'status', status };
    },
    loseResponses() {
      fault = { type: 'lost' };
    },
    holdResponses() {
      fault = { type: 'held' };
    },
    recover() {
      fault = null;
      releaseFunctions.splice(0).forEach(releaseResponse => releaseResponse());
    },
  };
}

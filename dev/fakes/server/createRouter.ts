import { ZodError } from 'zod';
import type { FakeAccount } from './createFakeAccount';
import { FakeHttpError } from './FakeHttpError';

export interface FakeRequest {
  /** The method and path, such as `GET /sync/pull`. */
  endpoint: string;
  query: Record<string, string | undefined>;
  body: unknown;
  /** Empty without an Authorization header. */
  token: string;
}

export interface FakeResponse {
  status: number;
  body: unknown;
}

type PublicRequest = FakeRequest & { params: Record<string, string> };
type SessionRequest = PublicRequest & { account: FakeAccount };

/** A handler returns the response body, or undefined for 204, or throws a `FakeHttpError`. */
export interface Router {
  /** `pattern` is like `DELETE /tokens/:id`. A later route replaces an earlier one. */
  addRoute(
    pattern: string,
    handler: (request: SessionRequest) => unknown,
    access?: 'session' | 'subscriber',
  ): void;
  addPublicRoute(
    pattern: string,
    handler: (request: PublicRequest) => unknown,
  ): void;
  handleRequest(request: FakeRequest): Promise<FakeResponse>;
}

export function createErrorResponse({
  status,
  code,
  message,
}: FakeHttpError): FakeResponse {
  return { status, body: { code, message } };
}

export function createRouter(
  findAccount: (token: string) => FakeAccount | undefined,
): Router {
  const routes: {
    regex: RegExp;
    handler: (request: PublicRequest) => unknown;
  }[] = [];

  const addPublicRoute: Router['addPublicRoute'] = (pattern, handler) => {
    const regex = new RegExp(`^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    routes.unshift({ regex, handler });
  };

  function runHandler(request: FakeRequest): unknown {
    for (const { regex, handler } of routes) {
      const match = regex.exec(request.endpoint);
      if (match) {
        return handler({ ...request, params: { ...match.groups } });
      }
    }
    throw new FakeHttpError(404, 'not_found');
  }

  return {
    addPublicRoute,
    addRoute(pattern, handler, access = 'session') {
      addPublicRoute(pattern, request => {
        const account = findAccount(request.token);
        if (!account) {
          throw new FakeHttpError(401, 'unauthorized');
        }
        if (access === 'subscriber' && !account.subscription.active) {
          throw new FakeHttpError(402, 'subscription_required');
        }
        return handler({ ...request, account });
      });
    },
    async handleRequest(request) {
      try {
        const body = await runHandler(request);
        return { status: body === undefined ? 204 : 200, body };
      } catch (error) {
        if (error instanceof ZodError) {
          return createErrorResponse(new FakeHttpError(400, 'invalid_request'));
        }
        if (error instanceof FakeHttpError) {
          return createErrorResponse(error);
        }
        throw error;
      }
    },
  };
}

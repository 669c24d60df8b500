import type { Session } from '../account/createSession';
import type { Platform } from '../platform/Platform';
import { parseResponse, type ApiClient, type ApiRequest } from './ApiClient';
import { ApiError } from './ApiError';
import { sendHttpRequest } from './sendHttpRequest';

export function createApiClient(
  platform: Platform,
  session: Session,
): ApiClient {
  async function assertCurrentToken(token: string): Promise<void> {
    if ((await session.getToken()) !== token) {
      throw new ApiError('signed_out', 'The session ended during the request');
    }
  }

  async function handleRefusal({ status }: ApiError): Promise<void> {
    if (status === 401) {
      await session.expireSession();
    } else if (status === 402 || status === 403) {
      session.expireSubscription();
    }
  }

  async function sendWithToken(request: ApiRequest): Promise<unknown> {
    const token = await session.getToken();
    if (token === null) {
      throw new ApiError('signed_out', `${request.url} needs a session`);
    }
    const body = await sendHttpRequest(platform, request, token).catch(
      async (error: ApiError) => {
        // A refusal of an earlier session's token must not end the current session.
        await assertCurrentToken(token);
        await handleRefusal(error);
        throw error;
      },
    );
    await assertCurrentToken(token);
    return body;
  }

  return {
    requestJson: async (request, schema) =>
      parseResponse(await sendWithToken(request), schema),
    async sendRequest(request) {
      await sendWithToken(request);
    },
  };
}

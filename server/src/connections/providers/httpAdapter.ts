import { externalIdSchema, formatValidationError } from '@rangeline/core';
import { z } from 'zod';
import {
  AccessTokenRejectedError,
  ConnectionError,
  PageTokenExpiredError,
} from '../ConnectionError';
import type {
  ProviderAdapter,
  ProviderDefinition,
  SamplePageRequest,
} from './ProviderAdapter';
import { sendProviderRequest } from './providerRequest';

export interface HttpProviderDefinition extends ProviderDefinition {
  accountUrl: string;
  samplesUrl: string;
}

const EXPIRED_PAGE_TOKEN_STATUSES = [400, 410];

const accountSchema = z.object({ accountId: externalIdSchema });

const samplePageSchema = z.object({
  samples: z.array(z.unknown()),
  deletedIds: z.array(z.string()).nullish(),
  nextPageToken: z.string().max(2048).nullish(),
});

function assertSuccess({ status }: Response): void {
  if (status === 401) {
    throw new AccessTokenRejectedError();
  }
  if (status !== 200) {
    throw new ConnectionError(
      status === 403 ? 'access_refused' : 'invalid_response',
      `The provider responded with status ${status}`,
    );
  }
}

async function parseResponse<Body>(
  response: Response,
  schema: z.ZodType<Body>,
): Promise<Body> {
  assertSuccess(response);
  const json = await response.json().catch(() => {
    throw new ConnectionError('invalid_response', 'The response is not JSON');
  });
  const result = schema.safeParse(json);
  if (!result.success) {
    throw new ConnectionError(
      'invalid_response',
      `The response is invalid: ${formatValidationError(result.error)}`,
    );
  }
  return result.data;
}

function buildPageUrl(samplesUrl: string, request: SamplePageRequest): URL {
  const url = new URL(samplesUrl);
  url.searchParams.set('streamKey', request.streamKey);
  url.searchParams.set('startTime', request.startTime.toISOString());
  url.searchParams.set('endTime', request.endTime.toISOString());
  if (request.pageToken !== null) {
    url.searchParams.set('pageToken', request.pageToken);
  }
  return url;
}

/** The adapter for services that implement the contract in docs/connected-services.md. */
export function createHttpAdapter(
  { accountUrl, samplesUrl, ...definition }: HttpProviderDefinition,
  timeoutMs?: number,
): ProviderAdapter {
  function sendGet(url: string | URL, accessToken: string): Promise<Response> {
    const headers = {
      accept: 'application/json',
      authorization: `Bearer ${accessToken}`,
    };
    return sendProviderRequest(url, { headers }, timeoutMs);
  }

  return {
    ...definition,

    async fetchAccountId(accessToken) {
      const response = await sendGet(accountUrl, accessToken);
      const { accountId } = await parseResponse(response, accountSchema);
      return accountId;
    },

    async fetchSamplePage(request, accessToken) {
      const url = buildPageUrl(samplesUrl, request);
      const response = await sendGet(url, accessToken);
      if (
        request.pageToken !== null &&
        EXPIRED_PAGE_TOKEN_STATUSES.includes(response.status)
      ) {
        throw new PageTokenExpiredError();
      }
      return parseResponse(response, samplePageSchema);
    },
  };
}

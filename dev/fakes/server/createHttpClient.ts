import axios, {
  AxiosError,
  CanceledError,
  type AxiosInstance,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { FakeRequest, FakeResponse } from './createRouter';

function readRequest(config: InternalAxiosRequestConfig): FakeRequest {
  return {
    endpoint: `${config.method?.toUpperCase()} ${config.url}`,
    query: config.params ?? {},
    body: config.data ? JSON.parse(config.data) : undefined,
    token: String(config.headers.Authorization ?? '').replace('Bearer ', ''),
  };
}

function rejectOnAbort({ signal }: InternalAxiosRequestConfig): Promise<never> {
  return new Promise((_resolve, reject) => {
    if (signal) {
      signal.onabort = () => reject(new CanceledError());
    }
  });
}

/** An axios instance that sends its requests to `handleRequest` instead of the network. */
export function createHttpClient(
  handleRequest: (request: FakeRequest) => Promise<FakeResponse>,
): AxiosInstance {
  return axios.create({
    baseURL: 'https://api.rangeline.test',
    async adapter(config) {
      const { status, body } = await Promise.race([
        handleRequest(readRequest(config)),
        rejectOnAbort(config),
      ]);
      const response = {
        status,
        statusText: '',
        headers: {},
        config,
        data: JSON.stringify(body),
      };
      if (status >= 400) {
        throw new AxiosError(
          `Status ${status}`,
          undefined,
          config,
          undefined,
          response,
        );
      }
      return response;
    },
  });
}

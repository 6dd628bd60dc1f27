import {
  AxiosError,
  AxiosHeaders,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { Schema } from '@/data';

export interface StubResponse {
  data?: unknown;
  headers?: Record<string, string>;
  status?: number;
}

type StubHandler = (
  request: InternalAxiosRequestConfig,
) => Promise<StubResponse> | StubResponse;

export function buildErrorResponse(
  status: number,
  code: Schema<'ErrorCode'>,
  details: Record<string, unknown> = {},
): StubResponse {
  return { data: { code, details, message: code }, status };
}

/** An axios adapter that answers from `routes`, keyed like `GET /me`, and 404 otherwise. */
export function createStubApi(
  routes: Record<string, StubHandler | StubResponse>,
) {
  const requests: { config: InternalAxiosRequestConfig; route: string }[] = [];

  const adapter: AxiosAdapter = async (config) => {
    const route = `${config.method?.toUpperCase() ?? ''} ${config.url ?? ''}`;
    requests.push({ config, route });
    const handler = routes[route] ?? buildErrorResponse(404, 'not_found');
    const {
      data,
      headers,
      status = 200,
    } = typeof handler === 'function' ? await handler(config) : handler;
    const response = {
      config,
      data,
      headers: new AxiosHeaders(headers),
      status,
      statusText: '',
    };
    if (status >= 400) {
      throw new AxiosError(
        `status ${status}`,
        undefined,
        config,
        undefined,
        response,
      );
    }
    return response;
  };

  return { adapter, requests, routes };
}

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

/** An axios adapter that answers from `handler`, and rejects on an error status as axios does. */
export function createAdapter(handler: StubHandler): AxiosAdapter {
  return async (config) => {
    const { data, headers, status = 200 } = await handler(config);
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
}

/** Formats a request as `GET /me`. */
export function formatRoute({
  method = '',
  url = '',
}: InternalAxiosRequestConfig): string {
  return `${method.toUpperCase()} ${url}`;
}

/** An axios adapter that answers from `routes`, keyed like `GET /me`, and 404 otherwise. */
export function createStubApi(
  routes: Record<string, StubHandler | StubResponse>,
) {
  const requests: { config: InternalAxiosRequestConfig; route: string }[] = [];

  const adapter = createAdapter((config) => {
    const route = formatRoute(config);
    requests.push({ config, route });
    const handler = routes[route] ?? buildErrorResponse(404, 'not_found');
    return typeof handler === 'function' ? handler(config) : handler;
  });

  return { adapter, requests, routes };
}

import { onlineManager } from '@tanstack/react-query';
import axios, { isAxiosError, type AxiosAdapter } from 'axios';

import { ApiError, convertToApiError, isApiError } from './apiError';
import { recordServerTime } from './serverClock';
import { createTypedApi } from './typedApi';

const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiConnection {
  /** Replaces axios's XMLHttpRequest transport. */
  adapter?: AxiosAdapter;
  baseUrl: string;
}

export interface ApiCredentials {
  organizationId: null | string;
  token: null | string;
}

interface ApiClientOptions extends ApiConnection {
  getCredentials: () => ApiCredentials;
  /** Called when the server rejects the current token. */
  onUnauthenticated: () => void;
}

let clientOptions: ApiClientOptions | undefined;

export function configureApiClient(options: ApiClientOptions): void {
  clientOptions = options;
}

function getClientOptions(): ApiClientOptions {
  if (!clientOptions) {
    throw new Error('configureApiClient must be called before any request');
  }
  return clientOptions;
}

/** The API's address, without a trailing slash. */
export function getApiBaseUrl(): string {
  return getClientOptions().baseUrl.replace(/\/$/, '');
}

export function getAuthHeaders(): Record<string, string> {
  const { organizationId, token } = getClientOptions().getCredentials();
  return {
    ...(token !== null && { Authorization: `Bearer ${token}` }),
    ...(organizationId !== null && { 'X-Organization-Id': organizationId }),
  };
}

const client = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  // Reports a timeout as ETIMEDOUT, which an aborted request does not share.
  transitional: { clarifyTimeoutError: true },
});

client.interceptors.request.use((config) => {
  if (!onlineManager.isOnline()) {
    throw new ApiError({
      code: 'offline',
      message: `the device is offline, so ${String(config.url)} was not requested`,
    });
  }
  config.adapter = getClientOptions().adapter ?? config.adapter;
  config.baseURL = getApiBaseUrl();
  // `false` keeps a header that the caller has set.
  config.headers.set(getAuthHeaders(), false);
  return config;
});

/** A late 401 for an earlier session must not end the current one. */
function usedCurrentToken(error: unknown): boolean {
  const { Authorization } = getAuthHeaders();
  return (
    Authorization !== undefined &&
    isAxiosError(error) &&
    error.config?.headers.Authorization === Authorization
  );
}

client.interceptors.response.use(
  (response) => {
    recordServerTime(response.headers['x-server-time']);
    return response;
  },
  async (error: unknown) => {
    if (isAxiosError(error)) {
      recordServerTime(error.response?.headers['x-server-time']);
    }
    const apiError = await convertToApiError(error);
    if (isApiError(apiError, 'unauthenticated') && usedCurrentToken(error)) {
      getClientOptions().onUnauthenticated();
    }
    throw apiError;
  },
);

export const api = createTypedApi(client);

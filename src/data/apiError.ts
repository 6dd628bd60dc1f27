import { isAxiosError } from 'axios';

import type { Schema } from './apiTypes';

/** Failures that have no response from the API. */
type TransportErrorCode = 'offline' | 'timeout' | 'unreachable';

export type ApiErrorCode = Schema<'ErrorCode'> | TransportErrorCode;

interface ApiErrorFields {
  code: ApiErrorCode;
  details?: null | Record<string, unknown>;
  message: string;
  retryAfterSeconds?: number;
  status?: number;
}

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly details: Record<string, unknown>;
  override readonly name = 'ApiError';
  readonly retryAfterSeconds: number | undefined;
  /** The HTTP status, when there was a response. */
  readonly status: number | undefined;

  constructor(fields: ApiErrorFields) {
    super(fields.message);
    this.code = fields.code;
    this.details = fields.details ?? {};
    this.retryAfterSeconds = fields.retryAfterSeconds;
    this.status = fields.status;
  }
}

export function isApiError(
  error: unknown,
  code?: ApiErrorCode,
): error is ApiError {
  return (
    error instanceof ApiError && (code === undefined || error.code === code)
  );
}

function isErrorBody(body: unknown): body is ApiErrorFields {
  return (
    typeof body === 'object' &&
    body !== null &&
    'code' in body &&
    typeof body.code === 'string'
  );
}

/** A failed download carries its JSON error as bytes. */
function decodeBody(body: unknown): Promise<unknown> {
  return body instanceof ArrayBuffer
    ? new Response(body).json().catch(() => undefined)
    : Promise.resolve(body);
}

/** Converts an axios failure to an ApiError. A cancellation or any other error passes through. */
export async function convertToApiError(error: unknown): Promise<unknown> {
  if (!isAxiosError(error) || error.code === 'ERR_CANCELED') {
    return error;
  }
  const { message, response } = error;
  if (!response) {
    const code = error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable';
    return new ApiError({ code, message });
  }
  const { status } = response;
  const body = await decodeBody(response.data);
  if (!isErrorBody(body)) {
    // A proxy or a captive portal answered in place of the API.
    const code = status === 413 ? 'payload_too_large' : 'unreachable';
    return new ApiError({ code, message, status });
  }
  const retryAfterSeconds =
    Number(response.headers['retry-after']) || undefined;
  return new ApiError({ ...body, retryAfterSeconds, status });
}

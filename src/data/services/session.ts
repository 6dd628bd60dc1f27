import type { RequestBody, ResponseBody, Schema } from '../apiTypes';
import { api } from '../client';

export function fetchMe(signal?: AbortSignal): Promise<Schema<'Me'>> {
  return api.get('/me', { signal });
}

export function renewToken(): Promise<ResponseBody<'post', '/auth/renew'>> {
  return api.post('/auth/renew');
}

export function registerDeviceToken(
  body: RequestBody<'post', '/me/devices'>,
): Promise<void> {
  return api.post('/me/devices', { body });
}

/** Takes the session's headers, because sign-out has already cleared them from the client. */
export function deleteDeviceToken(
  token: string,
  headers: Record<string, string>,
): Promise<void> {
  return api.post('/me/devices/unregister', { body: { token }, headers });
}

/** Takes the session's headers, because sign-out has already cleared them from the client. */
export function revokeSession(headers: Record<string, string>): Promise<void> {
  return api.post('/auth/sign-out', { headers });
}

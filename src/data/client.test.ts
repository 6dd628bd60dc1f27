import { onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';

import { buildErrorResponse, createStubApi } from '../../test/stubApi';
import { api, configureApiClient, type ApiCredentials } from './client';
import { getErrorMessage } from './errorMessages';
import { getServerNow, setClockOffsetMs } from './serverClock';

function configureClient(routes: Parameters<typeof createStubApi>[0]) {
  const stub = createStubApi(routes);
  const credentials: ApiCredentials = {
    organizationId: 'organization-1',
    token: 'token-1',
  };
  const onUnauthenticated = jest.fn();
  configureApiClient({
    adapter: stub.adapter,
    baseUrl: 'https://api.crewpin.test',
    getCredentials: () => credentials,
    onUnauthenticated,
  });
  return { ...stub, credentials, onUnauthenticated };
}

afterEach(() => {
  onlineManager.setOnline(true);
  setClockOffsetMs(0);
});

test('a request carries the token and the organization id', async () => {
  const { requests } = configureClient({ 'GET /me': {} });

  await api.get('/me');

  expect(requests[0]?.config.headers).toMatchObject({
    Authorization: 'Bearer token-1',
    'X-Organization-Id': 'organization-1',
  });
});

test('a request has the default timeout', async () => {
  const { requests } = configureClient({ 'GET /me': {} });

  await api.get('/me');

  expect(requests[0]?.config.timeout).toBe(15_000);
});

test('a path parameter is percent-encoded', async () => {
  configureClient({ 'GET /members/a%2Fb': { data: { id: 'a/b' } } });

  await expect(
    api.get('/members/{id}', { path: { id: 'a/b' } }),
  ).resolves.toEqual({ id: 'a/b' });
});

test('an error response rejects with its code, status and details', async () => {
  configureClient({
    'GET /me': buildErrorResponse(422, 'outside_geofence', { distanceM: 600 }),
  });

  await expect(api.get('/me')).rejects.toMatchObject({
    code: 'outside_geofence',
    details: { distanceM: 600 },
    status: 422,
  });
});

test('a failed download decodes its error body', async () => {
  const json = JSON.stringify(buildErrorResponse(403, 'forbidden').data);
  configureClient({
    'GET /me': { data: Uint8Array.from(Buffer.from(json)).buffer, status: 403 },
  });

  await expect(api.download('/me')).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test('an offline request fails without reaching the transport', async () => {
  const { requests } = configureClient({});
  onlineManager.setOnline(false);

  await expect(api.post('/auth/renew')).rejects.toMatchObject({
    code: 'offline',
  });
  expect(requests).toEqual([]);
});

test.each([
  ['ETIMEDOUT', 'timeout'],
  ['ERR_NETWORK', 'unreachable'],
])('transport error %s becomes code %s', async (axiosCode, code) => {
  configureClient({
    'GET /me': () => Promise.reject(new AxiosError('failed', axiosCode)),
  });

  await expect(api.get('/me')).rejects.toMatchObject({ code });
});

test('an error page from a proxy becomes code unreachable', async () => {
  configureClient({ 'GET /me': { data: '<h1>Bad gateway</h1>', status: 502 } });

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'unreachable' });
});

test.each([
  ['unauthenticated', 1],
  ['invalid_code', 0],
] as const)('401 %s ends the session %i times', async (code, callCount) => {
  const { onUnauthenticated } = configureClient({
    'GET /me': buildErrorResponse(401, code),
  });

  await expect(api.get('/me')).rejects.toMatchObject({ code });
  expect(onUnauthenticated).toHaveBeenCalledTimes(callCount);
});

test('a late 401 for an earlier token does not end the session', async () => {
  const client = configureClient({
    'GET /me': () => {
      client.credentials.token = 'token-2';
      return buildErrorResponse(401, 'unauthenticated');
    },
  });

  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });
  expect(client.onUnauthenticated).not.toHaveBeenCalled();
});

test('X-Server-Time corrects a wrong device clock', async () => {
  configureClient({
    'GET /me': { headers: { 'x-server-time': '2040-06-12T12:00:00Z' } },
  });

  await api.get('/me');

  expect(getServerNow().toUTC().toFormat('yyyy-MM-dd HH')).toBe(
    '2040-06-12 12',
  );
});

test('the message for a rate limit states the Retry-After delay', async () => {
  configureClient({
    'GET /me': {
      ...buildErrorResponse(429, 'rate_limited'),
      headers: { 'retry-after': '90' },
    },
  });

  await expect(api.get('/me').catch(getErrorMessage)).resolves.toBe(
    'Too many tries. Try again in 2 minutes.',
  );
});

test('an unknown code gets the generic message', async () => {
  configureClient({
    'GET /me': {
      data: { code: 'added_later', message: 'technical' },
      status: 409,
    },
  });

  await expect(api.get('/me').catch(getErrorMessage)).resolves.toBe(
    'Something went wrong. Try again in a moment.',
  );
});

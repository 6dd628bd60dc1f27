import { api, fetchAllPages, type QueryParameters, type Schema } from '@/data';

type Shift = Schema<'Shift'>;

export function fetchOwnShifts(
  query: QueryParameters<'get', '/shifts'>,
  signal: AbortSignal,
): Promise<Shift[]> {
  return fetchAllPages((cursor) =>
    api.get('/shifts', { query: { ...query, cursor }, signal }),
  );
}

export function fetchShift(id: string, signal?: AbortSignal): Promise<Shift> {
  return api.get('/shifts/{id}', { path: { id }, signal });
}

export function fetchBoard(signal: AbortSignal): Promise<Schema<'Board'>> {
  return api.get('/board', { signal });
}

export function checkIn(
  id: string,
  body: Schema<'CheckInRequest'>,
): Promise<Shift> {
  return api.post('/shifts/{id}/check-in', { body, path: { id } });
}

export function checkOut(
  id: string,
  body: Schema<'CheckOutRequest'>,
): Promise<Shift> {
  return api.post('/shifts/{id}/check-out', { body, path: { id } });
}

export function confirmShift(id: string): Promise<Shift> {
  return api.post('/shifts/{id}/confirm', { path: { id } });
}

export function declineShift(id: string, reason: string): Promise<Shift> {
  return api.post('/shifts/{id}/decline', { body: { reason }, path: { id } });
}

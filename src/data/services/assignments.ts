import {
  api,
  fetchAllPages,
  type Page,
  type QueryParameters,
  type Schema,
} from '@/data';

type Shift = Schema<'Shift'>;

/** A booking, or the location and times of a shift without one. */
export type ShiftSlot = Pick<
  QueryParameters<'get', '/crew-options'>,
  'bookingId' | 'endsAt' | 'locationId' | 'startsAt'
>;

export function fetchCrewOptions(
  slot: ShiftSlot,
  signal: AbortSignal,
): Promise<Schema<'CrewOption'>[]> {
  return fetchAllPages((cursor) =>
    api.get('/crew-options', {
      query: { ...slot, cursor, limit: 500 },
      signal,
    }),
  );
}

export function fetchStandaloneShifts(
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<Shift>> {
  return api.get('/shifts/standalone', { query: { cursor }, signal });
}

export function createShift(body: Schema<'NewShift'>): Promise<Shift> {
  return api.post('/shifts', { body });
}

export function updateShift(
  id: string,
  body: Schema<'ShiftUpdate'>,
): Promise<Shift> {
  return api.patch('/shifts/{id}', { body, path: { id } });
}

export function removeShift(id: string): Promise<Shift> {
  return api.delete('/shifts/{id}', { path: { id } });
}

export function excuseNoShow(id: string, note?: string): Promise<Shift> {
  return api.post('/shifts/{id}/excuse', { body: { note }, path: { id } });
}

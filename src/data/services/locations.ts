import { api, fetchAllPages, type Schema } from '@/data';

type Location = Schema<'Location'>;

export function fetchLocations(signal: AbortSignal): Promise<Location[]> {
  return fetchAllPages((cursor) =>
    api.get('/locations', { query: { cursor, limit: 500 }, signal }),
  );
}

export function fetchLocation(
  id: string,
  signal: AbortSignal,
): Promise<Location> {
  return api.get('/locations/{id}', { path: { id }, signal });
}

export function createLocation(body: Schema<'NewLocation'>): Promise<Location> {
  return api.post('/locations', { body });
}

export function updateLocation(
  id: string,
  body: Schema<'LocationUpdate'>,
): Promise<Location> {
  return api.patch('/locations/{id}', { body, path: { id } });
}

export function deleteLocation(id: string): Promise<Location> {
  return api.delete('/locations/{id}', { path: { id } });
}

import { api, type Page, type QueryParameters, type Schema } from '@/data';

type Booking = Schema<'Booking'>;

export function fetchBookings(
  query: QueryParameters<'get', '/bookings'>,
  signal: AbortSignal,
): Promise<Page<Booking>> {
  return api.get('/bookings', { query, signal });
}

export function fetchBookingSummary(
  signal: AbortSignal,
): Promise<Schema<'BookingSummary'>> {
  return api.get('/bookings/summary', { signal });
}

export function fetchBooking(
  id: string,
  signal: AbortSignal,
): Promise<Booking> {
  return api.get('/bookings/{id}', { path: { id }, signal });
}

export function createBooking(body: Schema<'NewBooking'>): Promise<Booking> {
  return api.post('/bookings', { body });
}

export function updateBooking(
  id: string,
  body: Schema<'BookingUpdate'>,
): Promise<Booking> {
  return api.patch('/bookings/{id}', { body, path: { id } });
}

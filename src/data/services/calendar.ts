import { api, type Schema } from '@/data';

type CalendarFeed = Schema<'CalendarFeed'>;

export function fetchCalendarFeed(signal: AbortSignal): Promise<CalendarFeed> {
  return api.get('/calendar-feed', { signal });
}

export function createCalendarFeed(): Promise<CalendarFeed> {
  return api.post('/calendar-feed');
}

export function revokeCalendarFeed(): Promise<CalendarFeed> {
  return api.delete('/calendar-feed');
}

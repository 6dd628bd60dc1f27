import { api, getServerNow } from '@/data';
import type { Coordinates } from '@/platform';

/** The pin of the user's open shift, or else of the first shift that has not ended. */
export async function findCurrentVenue(): Promise<Coordinates | undefined> {
  const now = getServerNow();
  const shifts = await api
    .get('/shifts', {
      query: {
        from: now.minus({ days: 2 }).toISODate(),
        includeOpen: true,
        to: now.plus({ days: 30 }).toISODate(),
      },
    })
    .then((page) => page.items)
    .catch(() => []);
  const shift =
    shifts.find(({ timeEntry }) => timeEntry?.checkOutAt === null) ??
    shifts.find(
      ({ endsAt, status, timeEntry }) =>
        !timeEntry &&
        status !== 'cancelled' &&
        Date.parse(endsAt) >= now.toMillis(),
    );
  const { lat = null, lng = null } = shift?.location ?? {};
  return lat === null || lng === null ? undefined : { lat, lng };
}

import { api, type Schema } from '@/data';

type Availability = Schema<'Availability'>;

/** Without `memberId`, the caller's own. */
export function fetchAvailability(
  memberId: string | undefined,
  signal: AbortSignal,
): Promise<Availability> {
  return memberId === undefined
    ? api.get('/availability', { signal })
    : api.get('/members/{id}/availability', { path: { id: memberId }, signal });
}

/** Without `memberId`, the caller's own. */
export function replaceAvailability(
  memberId: string | undefined,
  body: Availability,
): Promise<Availability> {
  return memberId === undefined
    ? api.put('/availability', { body })
    : api.put('/members/{id}/availability', { body, path: { id: memberId } });
}

import { api, type Schema } from '@/data';

export function fetchAttention(
  signal: AbortSignal,
): Promise<Schema<'Attention'>> {
  return api.get('/attention', { signal });
}

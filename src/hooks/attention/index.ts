import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Schema } from '@/data';
import { fetchAttention } from '@/data/services/attention';

/** Items also appear as time passes, which raises no event. */
const REFETCH_INTERVAL_MS = 60_000;

export function useAttention(): UseQueryResult<Schema<'Attention'>> {
  return useQuery({
    queryFn: ({ signal }) => fetchAttention(signal),
    queryKey: ['attention'],
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

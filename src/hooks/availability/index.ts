import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Schema } from '@/data';
import {
  fetchAvailability,
  replaceAvailability,
} from '@/data/services/availability';

type Availability = Schema<'Availability'>;

function getAvailabilityKey(memberId: string | undefined): string[] {
  return ['availability', memberId ?? 'own'];
}

/** Without `memberId`, the user's own. */
export function useAvailability(
  memberId?: string,
): UseQueryResult<Availability> {
  return useQuery({
    queryFn: ({ signal }) => fetchAvailability(memberId, signal),
    queryKey: getAvailabilityKey(memberId),
  });
}

/** Replaces all rules. Without `memberId`, the user's own. */
export function useSaveAvailability(
  memberId?: string,
): UseMutationResult<Availability, Error, Availability['rules']> {
  const queryClient = useQueryClient();
  return useMutation({
    meta: { invalidates: ['availability', 'staffing'] },
    mutationFn: (rules) => replaceAvailability(memberId, { rules }),
    onSuccess: (availability) =>
      queryClient.setQueryData(getAvailabilityKey(memberId), availability),
  });
}

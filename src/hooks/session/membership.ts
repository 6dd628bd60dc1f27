import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, useContext } from 'react';

import type { Schema } from '@/data';
import { fetchMe } from '@/data/services/session';

export type Membership = Schema<'Membership'>;

export const ME_QUERY_KEY = ['me'] as const;

/** Many screens read `me`, and opening each should not refetch it. */
const ME_STALE_TIME_MS = 60_000;

export const MembershipContext = createContext<Membership | null>(null);

export function useMe({
  refetchOnMount = true,
}: { refetchOnMount?: 'always' | boolean } = {}): UseQueryResult<Schema<'Me'>> {
  return useQuery({
    queryFn: ({ signal }) => fetchMe(signal),
    queryKey: ME_QUERY_KEY,
    refetchOnMount,
    refetchOnReconnect: 'always',
    refetchOnWindowFocus: 'always',
    staleTime: ME_STALE_TIME_MS,
  });
}

/** The user's membership of the selected organization. */
export function useMembership(): Membership {
  const membership = useContext(MembershipContext);
  if (!membership) {
    throw new Error('useMembership requires a selected organization');
  }
  return membership;
}

/** True for an owner after the trial. Leads and crew are unaffected. */
export function useIsReadOnly(): boolean {
  const { billing, role } = useMembership();
  return role === 'owner' && billing.trialExpired;
}

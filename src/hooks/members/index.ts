import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { TOPICS, type Page, type Schema } from '@/data';
import {
  fetchMember,
  fetchMembers,
  inviteMember,
  resendInvite,
  revokeInvite,
  updateMember,
} from '@/data/services/members';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';

type Member = Schema<'Member'>;

function getMemberKey(id: string): string[] {
  return ['members', 'detail', id];
}

export function useMembers(
  filter: { active?: boolean; search?: string } = {},
): PagedQuery<Page<Member>> {
  return usePagedQuery({
    fetchPage: (cursor, signal) => fetchMembers({ ...filter, cursor }, signal),
    keepPreviousData: Boolean(filter.search),
    queryKey: ['members', 'list', filter],
  });
}

export function useMember(id: string): UseQueryResult<Member> {
  return useQuery({
    queryFn: ({ signal }) => fetchMember(id, signal),
    queryKey: getMemberKey(id),
  });
}

export function useInviteMember(): UseMutationResult<
  Member,
  Error,
  Schema<'NewMember'>
> {
  return useMutation({
    meta: { invalidates: ['members', 'organization'] },
    mutationFn: inviteMember,
  });
}

export function useUpdateMember(
  id: string,
): UseMutationResult<Member, Error, Schema<'MemberUpdate'>> {
  const queryClient = useQueryClient();
  return useMutation({
    // Names, rates and the removal of future shifts reach most screens, and the member may be the caller.
    meta: { invalidates: TOPICS },
    mutationFn: (changes) => updateMember(id, changes),
    onSuccess: (member) => queryClient.setQueryData(getMemberKey(id), member),
  });
}

export function useResendInvite(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: resendInvite });
}

export function useRevokeInvite(): UseMutationResult<void, Error, string> {
  return useMutation({
    meta: {
      invalidates: [
        'attention',
        'bookings',
        'members',
        'organization',
        'shifts',
        'staffing',
      ],
    },
    mutationFn: revokeInvite,
  });
}

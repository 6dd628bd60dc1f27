import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Page, Schema } from '@/data';
import {
  acceptAllProposals,
  approveProposals,
  fetchCoverCandidates,
  fetchStaffPlan,
  fetchSwapCandidates,
  generateProposals,
  updateProposal,
  type CoverResource,
} from '@/data/services/staffing';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';

type Candidates = PagedQuery<Page<Schema<'Candidate'>>>;
type StaffPlan = Schema<'StaffPlan'>;

const PLAN_KEY = ['staffing', 'plan'] as const;

/** `month` is the month's first date. */
export function useStaffPlan(month: string): UseQueryResult<StaffPlan> {
  return useQuery({
    queryFn: ({ signal }) => fetchStaffPlan(month, signal),
    queryKey: [...PLAN_KEY, month],
  });
}

export function useSwapCandidates(proposalId: string): Candidates {
  return usePagedQuery({
    fetchPage: (cursor, signal) =>
      fetchSwapCandidates(proposalId, cursor, signal),
    queryKey: ['staffing', 'swap', proposalId],
  });
}

export function useCoverCandidates(
  resource: CoverResource,
  id: string,
): Candidates {
  return usePagedQuery({
    fetchPage: (cursor, signal) =>
      fetchCoverCandidates(resource, id, cursor, signal),
    queryKey: ['staffing', 'cover', id],
  });
}

/** As `onSettled`, keeps a mutation pending until the plan shows its effect. */
function useRefetchPlan(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: PLAN_KEY });
}

export function useGenerateProposals(): UseMutationResult<
  StaffPlan,
  Error,
  string
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: generateProposals,
    onSuccess: (plan) =>
      queryClient.setQueryData([...PLAN_KEY, plan.month], plan),
  });
}

export function useUpdateProposal(
  id: string,
): UseMutationResult<Schema<'StaffProposal'>, Error, Schema<'ProposalUpdate'>> {
  return useMutation({
    mutationFn: (update) => updateProposal(id, update),
    onSettled: useRefetchPlan(),
  });
}

export function useAcceptAllProposals(): UseMutationResult<
  Schema<'AcceptAllResult'>,
  Error,
  string
> {
  return useMutation({
    mutationFn: acceptAllProposals,
    onSettled: useRefetchPlan(),
  });
}

export function useApproveProposals(): UseMutationResult<
  Schema<'ApprovalResult'>,
  Error,
  string
> {
  return useMutation({
    meta: { invalidates: ['attention', 'bookings', 'reports', 'shifts'] },
    mutationFn: approveProposals,
    onSettled: useRefetchPlan(),
  });
}

import { api, type Page, type Schema } from '@/data';

type Candidate = Schema<'Candidate'>;
type StaffPlan = Schema<'StaffPlan'>;

/** What needs cover: a seat of a booking, or a shift without one. */
export type CoverResource = 'bookings' | 'shifts';

export function fetchStaffPlan(
  month: string,
  signal: AbortSignal,
): Promise<StaffPlan> {
  return api.get('/staff/proposals', { query: { month }, signal });
}

export function generateProposals(month: string): Promise<StaffPlan> {
  return api.post('/staff/proposals', { body: { month } });
}

export function updateProposal(
  id: string,
  body: Schema<'ProposalUpdate'>,
): Promise<Schema<'StaffProposal'>> {
  return api.patch('/staff/proposals/{id}', { body, path: { id } });
}

export function acceptAllProposals(
  month: string,
): Promise<Schema<'AcceptAllResult'>> {
  return api.post('/staff/proposals/accept', { body: { month } });
}

export function approveProposals(
  month: string,
): Promise<Schema<'ApprovalResult'>> {
  return api.post('/staff/proposals/approve', { body: { month } });
}

export function fetchSwapCandidates(
  id: string,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<Candidate>> {
  return api.get('/staff/proposals/{id}/candidates', {
    path: { id },
    query: { cursor },
    signal,
  });
}

export function fetchCoverCandidates(
  resource: CoverResource,
  id: string,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<Candidate>> {
  return api.get(`/${resource}/{id}/candidates`, {
    path: { id },
    query: { cursor },
    signal,
  });
}

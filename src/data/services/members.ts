import { api, type Page, type QueryParameters, type Schema } from '@/data';

type Member = Schema<'Member'>;

export function fetchMembers(
  query: QueryParameters<'get', '/members'>,
  signal: AbortSignal,
): Promise<Page<Member>> {
  return api.get('/members', { query, signal });
}

export function fetchMember(id: string, signal: AbortSignal): Promise<Member> {
  return api.get('/members/{id}', { path: { id }, signal });
}

export function inviteMember(body: Schema<'NewMember'>): Promise<Member> {
  return api.post('/members', { body });
}

export function updateMember(
  id: string,
  body: Schema<'MemberUpdate'>,
): Promise<Member> {
  return api.patch('/members/{id}', { body, path: { id } });
}

export async function resendInvite(id: string): Promise<void> {
  await api.post('/invites/{id}/resend', { path: { id } });
}

export async function revokeInvite(id: string): Promise<void> {
  await api.delete('/invites/{id}', { path: { id } });
}

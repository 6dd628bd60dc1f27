import { api, type Schema } from '@/data';

export function updateNotificationsEnabled(
  notificationsEnabled: boolean,
): Promise<Schema<'Me'>> {
  return api.patch('/me', { body: { notificationsEnabled } });
}

export function updateOwnName(
  displayName: string,
): Promise<Schema<'Membership'>> {
  return api.patch('/me/membership', { body: { displayName } });
}

export function addIdentifier(
  body: Schema<'CodeSubmission'>,
): Promise<Schema<'Me'>> {
  return api.post('/me/identifiers', { body });
}

export function removeIdentifier(id: string): Promise<Schema<'Me'>> {
  return api.delete('/me/identifiers/{id}', { path: { id } });
}

export function acceptInvite(id: string): Promise<Schema<'Membership'>> {
  return api.post('/invites/{id}/accept', { path: { id } });
}

export async function deleteAccount(): Promise<void> {
  await api.delete('/me');
}

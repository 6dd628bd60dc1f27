import { api, type Schema } from '@/data';

export function fetchOrganization(
  signal: AbortSignal,
): Promise<Schema<'Organization'>> {
  return api.get('/organization', { signal });
}

export function createOrganization(
  body: Schema<'NewOrganization'>,
): Promise<Schema<'Organization'>> {
  return api.post('/organizations', { body });
}

export function updateOrganization(
  body: Schema<'OrganizationUpdate'>,
): Promise<Schema<'Organization'>> {
  return api.patch('/organization', { body });
}

export async function deleteOrganization(): Promise<void> {
  await api.delete('/organization');
}

export function fetchSetupProgress(
  signal: AbortSignal,
): Promise<Schema<'SetupProgress'>> {
  return api.get('/organization/setup', { signal });
}

export function fetchBillingStatus(
  signal: AbortSignal,
): Promise<Schema<'BillingStatus'>> {
  return api.get('/billing/status', { signal });
}

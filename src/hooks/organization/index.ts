import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { TOPICS, type Schema } from '@/data';
import {
  createOrganization,
  deleteOrganization,
  fetchBillingStatus,
  fetchOrganization,
  fetchSetupProgress,
  updateOrganization,
} from '@/data/services/organization';
import { useSelectOrganization } from '@/hooks/session';

export * from './regionalOptions';

type Organization = Schema<'Organization'>;

const ORGANIZATION_QUERY_KEY = ['organization', 'detail'];

export function useOrganization(): UseQueryResult<Organization> {
  return useQuery({
    queryFn: ({ signal }) => fetchOrganization(signal),
    queryKey: ORGANIZATION_QUERY_KEY,
  });
}

export function useSetupProgress(): UseQueryResult<Schema<'SetupProgress'>> {
  return useQuery({
    queryFn: ({ signal }) => fetchSetupProgress(signal),
    queryKey: ['organization', 'setup'],
  });
}

export function useBillingStatus(): UseQueryResult<Schema<'BillingStatus'>> {
  return useQuery({
    queryFn: ({ signal }) => fetchBillingStatus(signal),
    queryKey: ['organization', 'billing'],
  });
}

/** Creates the organization and switches to it, which opens Locations. */
export function useCreateOrganization(): UseMutationResult<
  Organization,
  Error,
  Schema<'NewOrganization'>
> {
  const selectOrganization = useSelectOrganization();
  return useMutation({
    mutationFn: createOrganization,
    onSuccess: ({ id }) => selectOrganization(id, { isNew: true }),
  });
}

export function useUpdateOrganization(): UseMutationResult<
  Organization,
  Error,
  Schema<'OrganizationUpdate'>
> {
  const queryClient = useQueryClient();
  return useMutation({
    // The time zone and the pay schedule affect every date range.
    meta: { invalidates: TOPICS },
    mutationFn: updateOrganization,
    onSuccess: (organization) =>
      queryClient.setQueryData(ORGANIZATION_QUERY_KEY, organization),
  });
}

export function useDeleteOrganization(): UseMutationResult<void, Error, void> {
  return useMutation({
    meta: { invalidates: ['me'] },
    mutationFn: deleteOrganization,
  });
}

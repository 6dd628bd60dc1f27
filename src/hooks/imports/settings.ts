import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Page, Schema } from '@/data';
import {
  createImportKey,
  downloadTemplate,
  fetchImportKeyStatus,
  fetchImportRuns,
} from '@/data/services/imports';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { useShareExport } from '@/hooks/useShareExport';

const KEY_STATUS_KEY = ['imports', 'key'];
/** A run carries up to 100 errors. */
const RUN_PAGE_SIZE = 20;

export function useImportRuns(): PagedQuery<Page<Schema<'ImportRun'>>> {
  return usePagedQuery({
    fetchPage: (cursor, signal) =>
      fetchImportRuns({ cursor, limit: RUN_PAGE_SIZE }, signal),
    queryKey: ['imports', 'runs'],
  });
}

export function useImportKeyStatus(): UseQueryResult<
  Schema<'ImportKeyStatus'>
> {
  return useQuery({
    queryFn: ({ signal }) => fetchImportKeyStatus(signal),
    queryKey: KEY_STATUS_KEY,
  });
}

export function useCreateImportKey(): UseMutationResult<
  Schema<'NewImportKey'>,
  Error,
  void
> {
  const queryClient = useQueryClient();
  return useMutation({
    // The key leaves memory with the screen that shows it.
    gcTime: 0,
    mutationFn: createImportKey,
    onSuccess: () => queryClient.setQueryData(KEY_STATUS_KEY, { hasKey: true }),
  });
}

export function useShareTemplate(): {
  isPending: boolean;
  shareTemplate: () => void;
} {
  const { isPending, mutate } = useShareExport();
  return {
    isPending,
    shareTemplate: () =>
      mutate({
        download: downloadTemplate,
        fileName: 'crewpin-bookings-template.csv',
      }),
  };
}

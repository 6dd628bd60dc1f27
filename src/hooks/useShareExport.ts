import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'react-redux';

import { usePlatformServices } from '@/platform';
import type { RootState } from '@/store/types';

import { showErrorToast } from './showErrorToast';

interface CsvExport {
  download: () => Promise<ArrayBuffer>;
  fileName: string;
}

/** Downloads a CSV file and opens the share sheet with it. A failure shows a toast. */
export function useShareExport(): UseMutationResult<void, Error, CsvExport> {
  const { fileSharing } = usePlatformServices();
  const store = useStore<RootState>();
  return useMutation({
    mutationFn: async ({ download, fileName }) => {
      const { sessionKey } = store.getState().session;
      const content = await download();
      // A download can finish after sign-out, which has already cleared the exported files.
      if (store.getState().session.sessionKey === sessionKey) {
        await fileSharing.shareFile({
          content,
          mimeType: 'text/csv',
          name: fileName,
        });
      }
    },
    onError: (error) => showErrorToast(error),
  });
}

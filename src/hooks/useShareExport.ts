import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showToast } from '@/components';
import { getErrorMessage } from '@/data';
import { usePlatformServices } from '@/platform';

interface CsvExport {
  download: () => Promise<ArrayBuffer>;
  fileName: string;
}

/** Downloads a CSV file and opens the share sheet with it. A failure shows a toast. */
export function useShareExport(): UseMutationResult<unknown, Error, CsvExport> {
  const { fileSharing } = usePlatformServices();
  return useMutation({
    mutationFn: async ({ download, fileName }) =>
      fileSharing.shareFile({
        content: await download(),
        mimeType: 'text/csv',
        name: fileName,
      }),
    onError: (error) => showToast(getErrorMessage(error), 'negative'),
  });
}

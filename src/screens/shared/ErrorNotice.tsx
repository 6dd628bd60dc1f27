import type { ReactElement } from 'react';

import { NoticeBanner } from '@/components';
import { getErrorMessage } from '@/data';

/** Shows a mutation's failure, if there is one. */
export function ErrorNotice({
  error,
}: {
  error: Error | null;
}): null | ReactElement {
  return (
    error && <NoticeBanner message={getErrorMessage(error)} tone="negative" />
  );
}

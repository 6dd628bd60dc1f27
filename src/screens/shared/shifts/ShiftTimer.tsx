import type { ReactElement } from 'react';

import { AppText } from '@/components';
import { useNow } from '@/hooks/useNow';
import { formatTimer, parseDateTime } from '@/utils';

/** The time since `checkInAt` on the server's clock. A tick renders this component only. */
export function ShiftTimer({ checkInAt }: { checkInAt: string }): ReactElement {
  const elapsedSeconds = useNow(1000)
    .diff(parseDateTime(checkInAt))
    .as('seconds');

  return (
    <AppText role="timer" variant="hero">
      {formatTimer(elapsedSeconds)}
    </AppText>
  );
}

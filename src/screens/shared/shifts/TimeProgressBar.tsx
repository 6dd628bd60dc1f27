import type { ReactElement } from 'react';

import type { StatusTone } from '@/assets/theme';
import { ProgressBar } from '@/components';
import { useNow } from '@/hooks/useNow';
import { parseDateTime } from '@/utils';

const UPDATE_INTERVAL_MS = 60_000;

interface Props {
  endsAt: string;
  label: string;
  startsAt: string;
  tone?: StatusTone;
}

/** How much of the time from `startsAt` to `endsAt` has passed. */
export function TimeProgressBar({
  endsAt,
  startsAt,
  ...barProps
}: Props): ReactElement {
  const start = parseDateTime(startsAt);
  const elapsedMs = useNow(UPDATE_INTERVAL_MS).diff(start).toMillis();
  const totalMs = parseDateTime(endsAt).diff(start).toMillis();

  return <ProgressBar {...barProps} progress={elapsedMs / totalMs} />;
}

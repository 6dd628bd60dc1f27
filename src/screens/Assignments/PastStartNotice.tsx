import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { NoticeBanner } from '@/components';
import { useNow } from '@/hooks/useNow';
import { parseDateTime } from '@/utils';

import type { ShiftValues } from './shiftSchema';

const CLOCK_INTERVAL_MS = 60_000;

/** Warns about a newly picked start that has passed. */
export function PastStartNotice({
  control,
}: {
  control: Control<ShiftValues>;
}): null | ReactElement {
  const { field, fieldState } = useController({ control, name: 'startsAt' });
  const now = useNow(CLOCK_INTERVAL_MS);

  return fieldState.isDirty &&
    parseDateTime(field.value) < now.startOf('minute') ? (
    <NoticeBanner
      message="This start has passed. Without a check-in 30 minutes after it, the shift is a no-show until you add its hours."
      tone="caution"
    />
  ) : null;
}

import type { ReactElement } from 'react';

import { Row, Stat } from '@/components';
import { formatDuration, formatSignedDuration, MISSING_VALUE } from '@/utils';

interface Props {
  actualMinutes: null | number;
  contractedMinutes: number;
  /** Draws attention to the difference. */
  isFlagged?: boolean;
}

/** Contracted time, actual time and their difference. */
export function DurationStats({
  actualMinutes,
  contractedMinutes,
  isFlagged = false,
}: Props): ReactElement {
  const hasActual = actualMinutes !== null;

  return (
    <Row gap="sm" wrap>
      <Stat
        label="Contracted"
        size="small"
        value={formatDuration(contractedMinutes)}
      />
      <Stat
        label="Actual"
        size="small"
        tone={hasActual ? 'default' : 'muted'}
        value={hasActual ? formatDuration(actualMinutes) : MISSING_VALUE}
      />
      <Stat
        label="Difference"
        size="small"
        tone={hasActual && isFlagged ? 'caution' : 'muted'}
        value={
          hasActual
            ? formatSignedDuration(actualMinutes - contractedMinutes)
            : MISSING_VALUE
        }
      />
    </Row>
  );
}

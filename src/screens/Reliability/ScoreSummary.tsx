import type { ReactElement } from 'react';

import { AppText, Card, ProgressRing, Row, StatTile } from '@/components';
import type { Schema } from '@/data';
import { getReliabilityTone } from '@/screens/shared';
import { formatNumber, MISSING_VALUE } from '@/utils';

export function ScoreSummary({
  record: { lateCount, noShowCount, onTimeCount, score },
}: {
  record: Schema<'ReliabilityRecord'>;
}): ReactElement {
  return (
    <>
      <Card>
        <ProgressRing
          progress={(score ?? 0) / 100}
          size="medium"
          tone={getReliabilityTone(score)}
        >
          <AppText variant="hero">
            {score === null ? MISSING_VALUE : formatNumber(score)}
          </AppText>
          <AppText tone="muted" variant="caption">
            out of 100
          </AppText>
        </ProgressRing>
        <AppText align="center" tone="muted" variant="caption">
          On time earns full credit, over 10 minutes late earns half, and a
          no-show earns none.
        </AppText>
      </Card>
      {score !== null && (
        <Row gap="sm">
          <StatTile label="On time" tone="positive" value={onTimeCount} />
          <StatTile
            label="Late"
            tone={lateCount > 0 ? 'caution' : 'muted'}
            value={lateCount}
          />
          <StatTile
            label="No-show"
            tone={noShowCount > 0 ? 'negative' : 'muted'}
            value={noShowCount}
          />
        </Row>
      )}
    </>
  );
}

import type { ReactElement } from 'react';

import type { Tone } from '@/assets/theme';
import { AppText, Row } from '@/components/atoms';

type Props = { label: string; tone?: Tone; value: string };

/** A label on the left and its value on the right. */
export function DetailRow({ label, tone, value }: Props): ReactElement {
  return (
    <Row accessible align="flex-start" justify="space-between">
      <AppText tone="muted">{label}</AppText>
      <AppText align="right" tabular tone={tone} variant="bodyStrong">
        {value}
      </AppText>
    </Row>
  );
}

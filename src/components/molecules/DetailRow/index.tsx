import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '@/assets/theme';
import { AppText, Row } from '@/components/atoms';

type Props = { label: string; tone?: Tone; value: string };

/** A label on the left and its value on the right, or below it when both do not fit. */
export function DetailRow({ label, tone, value }: Props): ReactElement {
  return (
    <Row accessible gap="none" justify="space-between" style={styles.row} wrap>
      <AppText tone="muted">{label}</AppText>
      <AppText tabular tone={tone} variant="bodyStrong">
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.md },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone } from '@/assets/theme';
import { AppText, Row } from '@/components/atoms';

type Props = {
  label: string;
  /** A chart series' color, shown as a dot before `label`. */
  legendColor?: string;
  size?: 'medium' | 'small';
  tone?: Tone;
  value: string;
};

/** A label above a figure. Stats in a `Row` share its width. */
export function Stat({
  label,
  legendColor,
  size = 'medium',
  tone,
  value,
}: Props): ReactElement {
  return (
    <View accessible style={styles.stat}>
      <Row gap="xs">
        {legendColor ? (
          <View style={[styles.dot, { backgroundColor: legendColor }]} />
        ) : null}
        <AppText tone="muted" variant="caption">
          {label}
        </AppText>
      </Row>
      <AppText
        style={styles.value}
        tabular
        tone={tone}
        variant={size === 'medium' ? 'figure' : 'bodyStrong'}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { borderRadius: radius.full, height: 8, width: 8 },
  stat: { alignSelf: 'flex-start', flex: 1, gap: 2 },
  // A figure may use most of the gap to its neighbor before it wraps.
  value: { marginRight: -spacing.sm, maxWidth: '120%' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useIsLargeText, type Tone } from '@/assets/theme';
import { AppText, Row } from '@/components/atoms';

type Props = {
  label: string;
  /** A chart series' color, shown as a dot before `label`. */
  legendColor?: string;
  size?: 'medium' | 'small';
  tone?: Tone;
  value: string;
};

/** A label above a figure. Stats in a wrapping `Row` share its width, or take a line each in large text. */
export function Stat({
  label,
  legendColor,
  size = 'medium',
  tone,
  value,
}: Props): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <View accessible style={isLargeText ? styles.line : styles.stat}>
      <Row gap="xs">
        {legendColor ? (
          <View style={[styles.dot, { backgroundColor: legendColor }]} />
        ) : null}
        <AppText tone="muted" variant="caption">
          {label}
        </AppText>
      </Row>
      <AppText
        style={!isLargeText && styles.value}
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
  line: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    width: '100%',
  },
  stat: { alignSelf: 'flex-start', flex: 1, gap: 2 },
  // A figure may use most of the gap to its neighbor before it wraps.
  value: { marginRight: -spacing.sm, maxWidth: '120%' },
});

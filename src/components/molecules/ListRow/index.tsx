import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, type Tone } from '@/assets/theme';
import {
  AppText,
  Icon,
  IconTile,
  Touchable,
  type IconComponent,
} from '@/components/atoms';

export type ListRowProps = {
  accessibilityLabel?: string;
  /** Shown in a tile, where `leading` is absent. */
  icon?: IconComponent;
  leading?: ReactNode;
  onPress?: () => void;
  subtitle?: string;
  subtitleTone?: Tone;
  testID?: string;
  title: string;
  tone?: 'accent' | 'caution' | 'default' | 'negative';
  /** Replaces the chevron of a pressable row, and must then contain no control. */
  trailing?: ReactNode;
  /** Muted text before the chevron, such as a setting's current value. */
  value?: string;
};

/** A row without padding of its own: put it in a `ListCard`, a `Card` or a `PagedList`. */
export function ListRow({
  accessibilityLabel,
  icon,
  leading,
  onPress,
  subtitle,
  subtitleTone = 'muted',
  testID,
  title,
  tone = 'default',
  trailing,
  value,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading ??
        (icon && (
          <IconTile icon={icon} tone={tone === 'default' ? 'accent' : tone} />
        ))}
      <View style={styles.text}>
        <AppText numberOfLines={2} tone={tone} variant="bodyStrong">
          {title}
        </AppText>
        {subtitle ? (
          <AppText tone={subtitleTone} variant="caption">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText
          align="right"
          numberOfLines={2}
          style={styles.trailing}
          tone="muted"
        >
          {value}
        </AppText>
      ) : null}
      {trailing ? (
        <View style={styles.trailing}>{trailing}</View>
      ) : (
        onPress && <Icon icon={ChevronRight} />
      )}
    </>
  );

  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      hitSlop={ROW_HIT_SLOP}
      onPress={onPress}
      style={styles.row}
      testID={testID}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} testID={testID}>
      {content}
    </View>
  );
}

/** Extends a row's touch target over the padding that its list gives it. */
export const ROW_HIT_SLOP = {
  bottom: spacing.sm,
  left: spacing.lg,
  right: spacing.lg,
  top: spacing.sm,
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  text: { flex: 1, gap: 2 },
  trailing: { maxWidth: '50%' },
});

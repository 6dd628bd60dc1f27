import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing, useIsLargeText, type Tone } from '@/assets/theme';
import {
  AppText,
  Icon,
  IconTile,
  Touchable,
  type IconComponent,
} from '@/components/atoms';

/** Text of at most this many characters stays beside a chip on a small phone. */
const MAX_SHORT_LENGTHS = { subtitle: 22, title: 12 };
/** With less width than this for the text, `trailing` moves below it. */
const MIN_TEXT_WIDTHS = { long: 128, short: 88 };

export type ListRowProps = {
  accessibilityLabel?: string;
  /** Stays at the right edge, in place of the chevron. */
  control?: ReactNode;
  /** Shown in a tile, where `leading` is absent. */
  icon?: IconComponent;
  leading?: ReactNode;
  onPress?: () => void;
  subtitle?: string;
  subtitleTone?: Tone;
  testID?: string;
  title: string;
  tone?: 'accent' | 'caution' | 'default' | 'negative';
  /** A chip or a figure. It replaces the chevron, and moves below the text when the row is narrow. */
  trailing?: ReactNode;
  /** Muted text before the chevron, such as a setting's current value. */
  value?: string;
};

/** A row without padding of its own: put it in a `ListCard`, a `Card` or a `PagedList`. */
export function ListRow({
  accessibilityLabel,
  control,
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
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isShort =
    title.length <= MAX_SHORT_LENGTHS.title &&
    (subtitle?.length ?? 0) <= MAX_SHORT_LENGTHS.subtitle;
  const minTextWidth =
    fontScale * MIN_TEXT_WIDTHS[isShort || !trailing ? 'short' : 'long'];
  const content = (
    <>
      {leading ??
        (icon && !isLargeText && (
          <IconTile icon={icon} tone={tone === 'default' ? 'accent' : tone} />
        ))}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: minTextWidth }]}>
          <AppText
            numberOfLines={isLargeText ? 3 : 2}
            tone={tone}
            variant="bodyStrong"
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText tone={subtitleTone} variant="caption">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText numberOfLines={2} tone="muted">
            {value}
          </AppText>
        ) : null}
        {trailing}
      </View>
      {control ?? (onPress && !trailing && <Icon icon={ChevronRight} />)}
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
  body: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
  },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
});

import type { ReactElement } from 'react';
import { ActivityIndicator, useWindowDimensions } from 'react-native';

import {
  createThemedStyles,
  getTintColor,
  getToneColor,
  radius,
  sizes,
  spacing,
  useIsLargeText,
  useTheme,
  type Tone,
} from '@/assets/theme';

import { AppText } from '../AppText';
import { Icon, type IconComponent } from '../Icon';
import { Touchable } from '../Touchable';

/** Below this window width, a row of compact buttons drops its icons to keep its labels whole. */
const MIN_WIDTH_FOR_ICON_ROW = 375;

const LABEL_TONES = {
  destructive: 'negative',
  destructiveFilled: 'onAction',
  link: 'accent',
  primary: 'onAction',
  secondary: 'default',
} satisfies Record<string, Tone>;

type Props = {
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** Shares the width of a row with its siblings. */
  fill?: boolean;
  icon?: IconComponent;
  label: string;
  /** A returned promise is ignored, so `handleSubmit(...)` and `refetch` fit. */
  onPress: () => unknown;
  size?: 'compact' | 'regular';
  variant?: keyof typeof LABEL_TONES;
};

export function Button({
  accessibilityLabel,
  busy = false,
  disabled = false,
  fill = false,
  icon,
  label,
  onPress,
  size = 'regular',
  variant = 'primary',
}: Props): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const tone = disabled ? 'muted' : LABEL_TONES[variant];
  const isLink = variant === 'link';
  const { width } = useWindowDimensions();
  const isCrowded =
    useIsLargeText() ||
    (fill && size === 'compact' && width < MIN_WIDTH_FOR_ICON_ROW);

  return (
    <Touchable
      aria-busy={busy}
      aria-label={accessibilityLabel ?? label}
      disabled={disabled || busy}
      onPress={() => {
        onPress();
      }}
      style={[
        styles.base,
        styles[size],
        styles[variant],
        disabled && !isLink && styles.disabled,
        fill && styles.fill,
      ]}
    >
      {busy && (
        <ActivityIndicator aria-hidden color={getToneColor(colors, tone)} />
      )}
      {!busy && !isCrowded && icon && <Icon icon={icon} tone={tone} />}
      <AppText
        align="center"
        maxFontSizeMultiplier={1.5}
        tone={tone}
        variant={size === 'regular' && !isLink ? 'heading' : 'bodyStrong'}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  base: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  compact: {
    borderRadius: radius.control,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
  destructive: { backgroundColor: getTintColor(colors, 'negative') },
  destructiveFilled: { backgroundColor: colors.destructiveFill },
  disabled: { backgroundColor: colors.surfaceRaised, opacity: 0.7 },
  fill: {
    flexBasis: 'auto',
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
  },
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 0,
  },
  primary: { backgroundColor: colors.actionFill },
  regular: {
    borderRadius: radius.card,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
  },
  secondary: { backgroundColor: colors.surfaceRaised },
}));

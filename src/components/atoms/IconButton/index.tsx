import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import {
  createThemedStyles,
  radius,
  sizes,
  spacing,
  useTheme,
  type Tone,
} from '@/assets/theme';

import { AppText } from '../AppText';
import { Icon, type IconComponent } from '../Icon';
import { Touchable } from '../Touchable';

const MAX_BADGE_COUNT = 99;

type Props = {
  /** A count of unread items. Zero hides the badge. */
  badgeCount?: number;
  busy?: boolean;
  disabled?: boolean;
  icon: IconComponent;
  label: string;
  onPress: () => unknown;
  tone?: Tone;
  variant?: 'outlined' | 'plain' | 'raised';
};

export function IconButton({
  badgeCount = 0,
  busy = false,
  disabled = false,
  icon,
  label,
  onPress,
  tone = 'default',
  variant = 'outlined',
}: Props): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <Touchable
      aria-busy={busy}
      aria-label={
        badgeCount > 0 ? `${label}, ${String(badgeCount)} unread` : label
      }
      disabled={disabled || busy}
      onPress={() => {
        onPress();
      }}
      style={[styles.base, styles[variant], disabled && styles.disabled]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.foreground} />
      ) : (
        <Icon
          icon={icon}
          size={variant === 'plain' ? 'large' : 'medium'}
          tone={tone}
        />
      )}
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText
            maxFontSizeMultiplier={1}
            numberOfLines={1}
            tone="onAction"
            variant="captionStrong"
          >
            {badgeCount > MAX_BADGE_COUNT
              ? `${String(MAX_BADGE_COUNT)}+`
              : badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    alignItems: 'center',
    backgroundColor: colors.destructiveFill,
    borderRadius: radius.full,
    height: 20,
    justifyContent: 'center',
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    position: 'absolute',
    right: -6,
    top: -6,
  },
  base: {
    alignItems: 'center',
    borderRadius: radius.control,
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
  disabled: { opacity: 0.4 },
  outlined: {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
  },
  plain: {},
  raised: { backgroundColor: colors.surfaceRaised },
}));

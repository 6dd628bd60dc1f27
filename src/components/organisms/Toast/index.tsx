import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import FlashMessage, {
  hideMessage,
  showMessage,
  type MessageComponentProps,
} from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radius, sizes, spacing } from '@/assets/theme';
import { AppText, Icon } from '@/components/atoms';
import { NOTICE_APPEARANCES, type NoticeTone } from '@/components/molecules';

const MESSAGE_TYPES = {
  caution: 'warning',
  info: 'info',
  negative: 'danger',
  positive: 'success',
} as const;

const TONES_BY_MESSAGE_TYPE: Partial<Record<string, NoticeTone>> = {
  danger: 'negative',
  success: 'positive',
  warning: 'caution',
};

export function showToast(
  message: string,
  tone: NoticeTone = 'positive',
): void {
  AccessibilityInfo.announceForAccessibility(message);
  showMessage({ message, type: MESSAGE_TYPES[tone] });
}

/** Mount it once, after the navigator. */
export function ToastHost(): ReactElement {
  return (
    <FlashMessage
      animated={!useReducedMotion()}
      autoHide={false}
      MessageComponent={Toast}
      position="top"
    />
  );
}

function Toast({ message }: MessageComponentProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { icon, tone } =
    NOTICE_APPEARANCES[TONES_BY_MESSAGE_TYPE[message.type ?? ''] ?? 'info'];

  // The library starts its own timer when the fade-in ends, which can be after an unmount.
  useEffect(() => {
    const durationMs = message.type === 'success' ? 2500 : 5000;
    const timer = setTimeout(() => hideMessage(), durationMs);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <View
      role="status"
      style={[styles.toast, { marginTop: insets.top + spacing.sm }]}
    >
      <Icon icon={icon} tone={tone} />
      <AppText fill variant="bodyStrong">
        {message.message}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    alignItems: 'center',
    backgroundColor: colors.surfaceRaised,
    borderColor: colors.outline,
    borderRadius: radius.card,
    borderWidth: 1,
    boxShadow: `0 8px 24px -8px ${colors.scrim}`,
    flexDirection: 'row',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    // The header's buttons stay usable under a toast.
    pointerEvents: 'none',
  },
}));

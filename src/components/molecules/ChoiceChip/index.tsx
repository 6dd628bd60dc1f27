import type { ReactElement } from 'react';

import { createThemedStyles, radius, sizes, spacing } from '@/assets/theme';
import { AppText, Touchable } from '@/components/atoms';

type Props = {
  accessibilityLabel?: string;
  disabled?: boolean;
  label: string;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
  selected: boolean;
};

/** A selectable pill, for presets, weekdays and short reasons. Put several in a wrapping `Row`. */
export function ChoiceChip({
  accessibilityLabel,
  disabled = false,
  label,
  onPress,
  role = 'radio',
  selected,
}: Props): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      aria-checked={selected}
      aria-label={accessibilityLabel ?? label}
      disabled={disabled}
      onPress={onPress}
      role={role}
      style={[
        styles.chip,
        selected && styles.selected,
        disabled && styles.disabled,
      ]}
    >
      <AppText
        align="center"
        tone={selected ? 'onAction' : 'default'}
        variant="bodyStrong"
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    backgroundColor: colors.surfaceRaised,
    borderRadius: radius.full,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
  disabled: { opacity: 0.5 },
  selected: { backgroundColor: colors.actionFill },
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius, sizes, spacing } from '@/assets/theme';
import { AppText, Touchable } from '@/components/atoms';

const INSET = 3;

export type Option<TValue extends string = string> = {
  description?: string;
  label: string;
  value: TValue;
};

type Props<TValue extends string> = {
  disabled?: boolean;
  /** Names the group for screen readers. */
  label: string;
  onChange: (value: TValue) => void;
  options: readonly Option<TValue>[];
  value: TValue;
};

export function SegmentedControl<TValue extends string>({
  disabled = false,
  label,
  onChange,
  options,
  value,
}: Props<TValue>): ReactElement {
  const styles = useStyles();

  return (
    <View
      aria-label={label}
      role="radiogroup"
      style={[styles.track, disabled && styles.disabled]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            aria-checked={isSelected}
            aria-label={option.label}
            disabled={disabled}
            key={option.value}
            onPress={() => onChange(option.value)}
            role="radio"
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                align="center"
                maxFontSizeMultiplier={1.3}
                style={styles.label}
                tone={isSelected ? 'onAction' : 'muted'}
                variant="captionStrong"
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disabled: { opacity: 0.6 },
  label: { fontSize: 13 },
  segment: {
    borderRadius: radius.control - INSET,
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
  },
  selected: { backgroundColor: colors.actionFill },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingVertical: INSET,
  },
  track: {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderRadius: radius.control,
    borderWidth: 1,
    flexDirection: 'row',
    paddingHorizontal: INSET,
  },
}));

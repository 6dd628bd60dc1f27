import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import {
  createThemedStyles,
  fontFamily,
  radius,
  sizes,
  spacing,
  useTheme,
} from '@/assets/theme';

export type TextBoxProps = Omit<TextInputProps, 'style'> & {
  invalid?: boolean;
  /** Read by screen readers. `FieldFrame` shows it. */
  label: string;
  leading?: ReactNode;
  ref?: Ref<TextInput>;
  trailing?: ReactNode;
};

export function TextBox({
  invalid = false,
  label,
  leading,
  onBlur,
  onFocus,
  trailing,
  ...inputProps
}: TextBoxProps): ReactElement {
  const { colors, scheme } = useTheme();
  const boxStyles = useInputBoxStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        boxStyles.box,
        isFocused && boxStyles.focused,
        invalid && boxStyles.invalid,
        inputProps.editable === false && boxStyles.disabled,
      ]}
    >
      {leading}
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        placeholderTextColor={colors.foregroundMuted}
        // iOS scrolls a multiline input clear of the keyboard only if the input itself does not scroll.
        scrollEnabled={!inputProps.multiline}
        selectionColor={colors.accent}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

/** The outline that text inputs and picker buttons share. */
export const useInputBoxStyles = createThemedStyles((colors) => ({
  box: {
    alignItems: 'center',
    backgroundColor: colors.inputFill,
    borderColor: colors.outline,
    borderRadius: radius.control,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
  },
  disabled: { opacity: 0.6 },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.negative },
}));

const useStyles = createThemedStyles((colors) => ({
  input: {
    alignSelf: 'stretch',
    color: colors.foreground,
    flex: 1,
    fontFamily: fontFamily.regular,
    fontSize: 16,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
}));

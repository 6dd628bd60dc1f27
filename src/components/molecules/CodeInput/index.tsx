import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { createThemedStyles, spacing, useTheme } from '@/assets/theme';
import { AppText, useInputBoxStyles } from '@/components/atoms';

export const CODE_LENGTH = 6;

type Props = {
  invalid: boolean;
  onChange: (code: string) => void;
  value: string;
};

/** One transparent input covers the digit boxes, so that autofill and paste work as in any field. */
export function CodeInput({ invalid, onChange, value }: Props): ReactElement {
  const { scheme } = useTheme();
  const boxStyles = useInputBoxStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : -1;

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              boxStyles.box,
              styles.box,
              index === activeIndex && styles.active,
              invalid && boxStyles.invalid,
            ]}
          >
            <AppText maxFontSizeMultiplier={1.2} tabular variant="title">
              {value[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="6-digit code"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        inputMode="numeric"
        keyboardAppearance={scheme}
        onBlur={() => setIsFocused(false)}
        onChangeText={(text) => onChange(extractCode(text))}
        onFocus={() => setIsFocused(true)}
        selectionColor="transparent"
        style={[StyleSheet.absoluteFill, styles.input]}
        value={value}
      />
    </View>
  );
}

/** Pasted text may be the whole message, with other numbers in it. */
function extractCode(text: string): string {
  return (
    /\b\d{6}\b/.exec(text)?.[0] ??
    text.replaceAll(/\D/g, '').slice(0, CODE_LENGTH)
  );
}

const useStyles = createThemedStyles((colors) => ({
  active: { borderColor: colors.accent, borderWidth: 2 },
  box: { flex: 1, height: 56, justifyContent: 'center', paddingHorizontal: 0 },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { color: 'transparent', opacity: 0.02 },
}));

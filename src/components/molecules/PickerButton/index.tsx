import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { fontFamily, spacing } from '@/assets/theme';
import {
  AppText,
  Icon,
  Touchable,
  useInputBoxStyles,
  type IconComponent,
} from '@/components/atoms';

type Props = {
  disabled?: boolean;
  /** Shown before the text, in place of the chevron. */
  icon?: IconComponent;
  invalid?: boolean;
  label: string;
  onPress: () => void;
  placeholder: string;
  valueText?: string;
};

const TEXT_STYLE = {
  fontFamily: fontFamily.regular,
  marginVertical: spacing.sm,
};

/** Looks like an input and opens a picker. Its accessible name is "`label`: `valueText`". */
export function PickerButton({
  disabled = false,
  icon,
  invalid = false,
  label,
  onPress,
  placeholder,
  valueText,
}: Props): ReactElement {
  const styles = useInputBoxStyles();

  return (
    <Touchable
      aria-label={`${label}: ${valueText ?? placeholder}`}
      disabled={disabled}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={[
        styles.box,
        invalid && styles.invalid,
        disabled && styles.disabled,
      ]}
    >
      {icon && <Icon icon={icon} />}
      <AppText
        fill
        numberOfLines={2}
        style={TEXT_STYLE}
        tone={valueText ? 'default' : 'muted'}
        variant="heading"
      >
        {valueText ?? placeholder}
      </AppText>
      {!icon && <Icon icon={ChevronDown} />}
    </Touchable>
  );
}

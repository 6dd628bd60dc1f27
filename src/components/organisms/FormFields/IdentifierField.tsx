import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { Column, TextBox, type TextBoxProps } from '@/components/atoms';
import { FieldFrame, SegmentedControl } from '@/components/molecules';
import type { IdentifierInput } from '@/utils';

import type { FieldProps } from './types';

const KIND_OPTIONS = [
  { label: 'E-mail', value: 'email' },
  { label: 'Phone', value: 'phone' },
] as const;

const INPUT_PROPS = {
  email: {
    autoComplete: 'email',
    inputMode: 'email',
    label: 'E-mail address',
    placeholder: 'name@example.com',
  },
  phone: {
    autoComplete: 'tel',
    inputMode: 'tel',
    label: 'Phone number',
    placeholder: 'Mobile number',
  },
} as const;

export const EMPTY_IDENTIFIER: IdentifierInput = { kind: 'email', text: '' };

type Props<TValues extends FieldValues, TOutput> = FieldProps<
  TValues,
  TOutput,
  IdentifierInput
> &
  Pick<TextBoxProps, 'autoComplete' | 'onSubmitEditing' | 'returnKeyType'>;

/** An e-mail address or a phone number, each with its own keyboard. Parse it with `buildIdentifierSchema`. */
export function IdentifierField<TValues extends FieldValues, TOutput>({
  control,
  disabled = false,
  hint,
  label,
  name,
  ...inputProps
}: Props<TValues, TOutput>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { kind, text }: IdentifierInput = field.value;

  return (
    <Column>
      <SegmentedControl
        disabled={disabled}
        label={label}
        onChange={(nextKind) => field.onChange({ kind: nextKind, text })}
        options={KIND_OPTIONS}
        value={kind}
      />
      <FieldFrame
        error={fieldState.error?.message}
        hint={hint}
        label={INPUT_PROPS[kind].label}
      >
        <TextBox
          {...INPUT_PROPS[kind]}
          {...inputProps}
          autoCapitalize="none"
          autoCorrect={false}
          editable={!disabled}
          invalid={fieldState.invalid}
          onBlur={field.onBlur}
          onChangeText={(nextText) => field.onChange({ kind, text: nextText })}
          ref={field.ref}
          value={text}
        />
      </FieldFrame>
    </Column>
  );
}

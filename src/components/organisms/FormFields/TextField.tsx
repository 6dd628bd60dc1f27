import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { AppText, TextBox, type TextBoxProps } from '@/components/atoms';
import { FieldFrame } from '@/components/molecules';
import { getCurrencySymbol, type CurrencyFormat } from '@/utils';

import type { FieldProps } from './types';

type Props<TValues extends FieldValues, TOutput> = FieldProps<
  TValues,
  TOutput,
  string
> &
  Omit<
    TextBoxProps,
    'editable' | 'invalid' | 'onBlur' | 'onChangeText' | 'ref' | 'value'
  >;

/** Takes TextInput's props, such as `multiline`, `keyboardType` and `autoComplete`. */
export function TextField<TValues extends FieldValues, TOutput>({
  control,
  disabled = false,
  hint,
  label,
  name,
  ...inputProps
}: Props<TValues, TOutput>): ReactElement {
  const { field, fieldState } = useController({ control, name });

  return (
    <FieldFrame error={fieldState.error?.message} hint={hint} label={label}>
      <TextBox
        {...inputProps}
        editable={!disabled}
        invalid={fieldState.invalid}
        label={label}
        onBlur={field.onBlur}
        onChangeText={field.onChange}
        ref={field.ref}
        value={field.value}
      />
    </FieldFrame>
  );
}

/** Holds text in major units: initialize it with `formatMoneyInput`, and parse it with `buildMoneySchema`. */
export function MoneyField<TValues extends FieldValues, TOutput>({
  currencyFormat,
  unit,
  ...fieldProps
}: Props<TValues, TOutput> & {
  currencyFormat: CurrencyFormat;
  unit?: string;
}): ReactElement {
  return (
    <TextField
      inputMode={currencyFormat.currencyDigits === 0 ? 'numeric' : 'decimal'}
      leading={
        <AppText tone="muted" variant="heading">
          {getCurrencySymbol(currencyFormat.currency).trim()}
        </AppText>
      }
      maxLength={16}
      placeholder={(0).toFixed(currencyFormat.currencyDigits)}
      trailing={unit ? <AppText tone="muted">{unit}</AppText> : null}
      {...fieldProps}
    />
  );
}

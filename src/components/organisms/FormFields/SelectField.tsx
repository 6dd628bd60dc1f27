import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { FieldFrame, PickerButton, type Option } from '@/components/molecules';

import { OptionPicker } from '../OptionPicker';
import type { FieldProps } from './types';

type Props<TValues extends FieldValues, TOutput> = FieldProps<
  TValues,
  TOutput,
  string
> & { options: readonly Option[]; placeholder?: string };

export function SelectField<TValues extends FieldValues, TOutput>({
  control,
  disabled,
  hint,
  label,
  name,
  options,
  placeholder = 'Choose',
}: Props<TValues, TOutput>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === field.value);

  return (
    <FieldFrame error={fieldState.error?.message} hint={hint} label={label}>
      <PickerButton
        disabled={disabled}
        invalid={fieldState.invalid}
        label={label}
        onPress={() => setIsOpen(true)}
        placeholder={placeholder}
        valueText={selectedOption?.label}
      />
      <OptionPicker
        onClose={() => setIsOpen(false)}
        onSelect={field.onChange}
        options={options}
        title={label}
        value={selectedOption?.value}
        visible={isOpen}
      />
    </FieldFrame>
  );
}

import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

/** Binds a field to the path `name` of a react-hook-form form, whose value has the type `TValue`. */
export type FieldProps<TValues extends FieldValues, TOutput, TValue> = {
  control: Control<TValues, unknown, TOutput>;
  disabled?: boolean;
  hint?: string;
  label: string;
  name: FieldPathByValue<TValues, TValue>;
};

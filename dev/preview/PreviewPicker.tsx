import type { ReactElement } from 'react';

import { colorsByScheme, fontFamily } from '@/assets/theme';
import type { DateTimePickerProps } from '@/platform';

/** Stands in for the system date and time pickers. */
export function PreviewPicker({
  colorScheme,
  maximumDate,
  minimumDate,
  mode,
  onChange,
  value,
}: DateTimePickerProps): ReactElement {
  const colors = colorsByScheme[colorScheme];
  return (
    <input
      aria-label="System picker"
      defaultValue={value}
      max={maximumDate}
      min={minimumDate}
      onChange={({ target }) => {
        // A system picker never reports an empty or out-of-range value.
        if (target.validity.valid) {
          onChange(target.value);
        }
      }}
      required
      style={{
        alignSelf: 'center',
        background: colors.surfaceRaised,
        border: 0,
        borderRadius: 12,
        color: colors.foreground,
        colorScheme,
        font: `24px ${fontFamily.semibold}`,
        margin: '24px 0',
        padding: '16px 24px',
      }}
      type={mode}
    />
  );
}

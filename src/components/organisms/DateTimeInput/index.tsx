import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';

import { useTheme } from '@/assets/theme';
import { Button } from '@/components/atoms';
import { PickerButton } from '@/components/molecules';
import { usePlatformServices } from '@/platform';
import { formatDate, formatTimeOfDay, getToday } from '@/utils';

import { BottomSheet } from '../BottomSheet';

const DEFAULT_TIME = '12:00';

type PickerProps = {
  label: string;
  maximumDate?: string;
  minimumDate?: string;
  mode: 'date' | 'time';
  onChange: (value: string) => void;
  /** `YYYY-MM-DD` in date mode, `HH:MM` in time mode. */
  value: string;
};

type Props = PickerProps & {
  disabled?: boolean;
  /** Where the picker opens while `value` is empty. Defaults to today, or noon. */
  initialValue?: string;
  invalid?: boolean;
};

/** A button that shows a date or a time of day, and opens the platform's picker. */
export function DateTimeInput({
  disabled,
  initialValue,
  invalid,
  ...pickerProps
}: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { label, mode, value } = pickerProps;
  const isDate = mode === 'date';
  const defaultValue = initialValue ?? (isDate ? getToday() : DEFAULT_TIME);

  return (
    <>
      <PickerButton
        disabled={disabled}
        icon={isDate ? Calendar : Clock}
        invalid={invalid}
        label={label}
        onPress={() => setIsOpen(true)}
        placeholder={isDate ? 'Date' : 'Time'}
        valueText={value === '' ? undefined : formatValue(mode, value)}
      />
      {isOpen && (
        <DateTimePickerSheet
          {...pickerProps}
          onClose={() => setIsOpen(false)}
          value={value || defaultValue}
        />
      )}
    </>
  );
}

/** Presents the platform's picker while mounted. */
function DateTimePickerSheet({
  label,
  onChange,
  onClose,
  value,
  ...limits
}: PickerProps & { onClose: () => void }): ReactElement {
  const { Picker, presentation } = usePlatformServices().dateTimePicker;
  const { colors, scheme } = useTheme();
  const [draft, setDraft] = useState(value);
  const sharedProps = {
    ...limits,
    color: colors.accent,
    colorScheme: scheme,
    onDismiss: onClose,
    value: draft,
  };

  function commitValue(nextValue: string): void {
    onClose();
    onChange(nextValue);
  }

  return presentation === 'dialog' ? (
    <Picker {...sharedProps} onChange={commitValue} />
  ) : (
    <BottomSheet
      footer={<Button label="Done" onPress={() => commitValue(draft)} />}
      onClose={onClose}
      title={label}
      visible
    >
      <Picker {...sharedProps} onChange={setDraft} />
    </BottomSheet>
  );
}

function formatValue(mode: PickerProps['mode'], value: string): string {
  return mode === 'date'
    ? formatDate(value, undefined, 'short')
    : formatTimeOfDay(value);
}

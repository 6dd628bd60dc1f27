import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/assets/theme';
import { Row } from '@/components/atoms';
import { FieldFrame } from '@/components/molecules';
import {
  combineDateAndTime,
  formatTimeZone,
  formatZoneSuffix,
  getToday,
  joinDetails,
  parseDateTime,
  splitInstant,
} from '@/utils';

import { DateTimeInput } from '../DateTimeInput';
import type { FieldProps } from './types';

type DateLimits = { maximumDate?: string; minimumDate?: string };

type StringFieldProps<TValues extends FieldValues, TOutput> = FieldProps<
  TValues,
  TOutput,
  string
>;

/** Holds `YYYY-MM-DD`, or "" while empty. `timeZone` decides which day is today. */
export function DateField<TValues extends FieldValues, TOutput>({
  control,
  hint,
  name,
  timeZone,
  ...inputProps
}: DateLimits &
  StringFieldProps<TValues, TOutput> & { timeZone?: string }): ReactElement {
  const { field, fieldState } = useController({ control, name });

  return (
    <FieldFrame
      error={fieldState.error?.message}
      hint={hint}
      label={inputProps.label}
    >
      <DateTimeInput
        {...inputProps}
        initialValue={getToday(timeZone)}
        invalid={fieldState.invalid}
        mode="date"
        onChange={field.onChange}
        value={field.value}
      />
    </FieldFrame>
  );
}

/**
 * Holds an RFC 3339 instant, or "" while empty, and edits it as a date and a time in `timeZone`.
 * The first pick of an empty field takes its other half from `defaultInstant` (default: now).
 */
export function DateTimeField<TValues extends FieldValues, TOutput>({
  control,
  defaultInstant,
  disabled,
  hint,
  label,
  name,
  onChange,
  timeZone,
  ...limits
}: DateLimits &
  StringFieldProps<TValues, TOutput> & {
    defaultInstant?: string;
    /** Called after a pick, for a field that depends on this one. */
    onChange?: (instant: string) => void;
    timeZone: string;
  }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const instant: string = field.value;
  const { date, time } = splitInstant(instant || defaultInstant, timeZone);
  const isForeignZone =
    formatZoneSuffix(
      parseDateTime(combineDateAndTime(date, time, timeZone), timeZone),
    ) !== '';
  const inputProps = { disabled, invalid: fieldState.invalid };
  const isLargeText = useIsLargeText();

  function selectInstant(nextDate: string, nextTime: string): void {
    const nextInstant = combineDateAndTime(nextDate, nextTime, timeZone);
    field.onChange(nextInstant);
    onChange?.(nextInstant);
  }

  return (
    <FieldFrame
      error={fieldState.error?.message}
      hint={joinDetails(
        isForeignZone && `${formatTimeZone(timeZone)} time`,
        hint,
      )}
      label={label}
    >
      <Row align="stretch" gap="sm" wrap>
        <View style={isLargeText ? styles.fullWidth : styles.date}>
          <DateTimeInput
            {...inputProps}
            {...limits}
            initialValue={date}
            label={`${label} date`}
            mode="date"
            onChange={(nextDate) => selectInstant(nextDate, time)}
            value={instant && date}
          />
        </View>
        <View style={styles.time}>
          <DateTimeInput
            {...inputProps}
            initialValue={time}
            label={`${label} time`}
            mode="time"
            onChange={(nextTime) => selectInstant(date, nextTime)}
            value={instant && time}
          />
        </View>
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  date: { flexBasis: 148, flexGrow: 3 },
  fullWidth: { width: '100%' },
  time: { flexBasis: 130, flexGrow: 1 },
});

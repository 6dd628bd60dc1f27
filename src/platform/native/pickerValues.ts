import { DateTime } from 'luxon';

import type { DateTimePickerProps } from '../types';

type Mode = DateTimePickerProps['mode'];

/** A day without a clock change, on which every time exists. */
const TIME_REFERENCE_DATE = '2026-01-14';

function parseInDeviceZone(isoText: string): Date {
  return DateTime.fromISO(isoText, { zone: 'system' }).toJSDate();
}

/** Converts wall-clock strings to the Dates that the system pickers show in the device's zone. */
export function convertToPickerDates({
  maximumDate,
  minimumDate,
  mode,
  value,
}: Pick<
  DateTimePickerProps,
  'maximumDate' | 'minimumDate' | 'mode' | 'value'
>): {
  maximumDate?: Date;
  minimumDate?: Date;
  value: Date;
} {
  if (mode === 'time') {
    return { value: parseInDeviceZone(`${TIME_REFERENCE_DATE}T${value}`) };
  }
  return {
    maximumDate: maximumDate
      ? parseInDeviceZone(`${maximumDate}T23:59`)
      : undefined,
    minimumDate: minimumDate
      ? parseInDeviceZone(`${minimumDate}T00:00`)
      : undefined,
    value: parseInDeviceZone(`${value}T12:00`),
  };
}

export function formatPickerDate(date: Date, mode: Mode): string {
  return DateTime.fromJSDate(date, { zone: 'system' }).toFormat(
    mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm',
    { locale: 'en-US' },
  );
}

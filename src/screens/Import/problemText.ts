import type { Schema } from '@/data';
import type { FileRefusal } from '@/hooks/imports';

export const FIELD_LABELS: Record<Schema<'ImportField'>, string> = {
  clientName: 'Client',
  crewNeeded: 'Crew needed',
  endsAt: 'End',
  endTime: 'End time',
  externalId: 'Booking ID',
  locationName: 'Location',
  price: 'Price',
  priceMinor: 'Price',
  startsAt: 'Start',
  startTime: 'Start time',
  status: 'Status',
  updatedAt: 'Last changed',
};

/** Each function receives the value in quotation marks. */
const ROW_MESSAGES: Record<
  Schema<'ImportRowProblem'>,
  (value: string) => string
> = {
  ambiguous_date: (value) =>
    `${value} could be day first or month first. Write it like 2027-06-12.`,
  ambiguous_price: (value) =>
    `${value} could mean thousands or decimals. Write it like 1450.00.`,
  conflicting_rows: (value) =>
    `Another row is also ${value}, with different details. Keep one of them.`,
  conflicting_time: (value) => `${value} doesn’t match the date column.`,
  duration_too_long: (value) =>
    `${value} is more than 14 days after the start.`,
  end_not_after_start: (value) => `${value} isn’t after the start.`,
  extra_cells: () =>
    'It has more values than the file has columns. Look for a stray comma or semicolon.',
  invalid_crew_count: (value) => `${value} isn’t a whole number from 0 to 100.`,
  invalid_date: (value) =>
    `${value} isn’t a date. Write it like 2027-06-12 17:00.`,
  invalid_price: (value) => `${value} isn’t an amount in your currency.`,
  invalid_price_minor: (value) =>
    `${value} isn’t a whole number. This column has no decimals: 1,450.00 is written 145000.`,
  invalid_record: () =>
    'Your software sent this in a form that Crewpin can’t read.',
  invalid_text: () =>
    'It’s longer than 120 characters, or has an unreadable character.',
  invalid_time: (value) =>
    `${value} isn’t a time. Write it like 5:00 PM or 17:00.`,
  missing_time: (value) => `${value} has no time of day.`,
  missing_value: () => 'It’s empty, and every booking needs one.',
  negative_price: (value) => `${value} is below zero.`,
  repeated_time: (value) =>
    `${value} happens twice, because the clocks go back that night. Add the time difference, like 01:30 GMT-4.`,
  rounded_id: (value) =>
    `A spreadsheet shortened this ID to ${value}. Export again, and don’t open the file before importing it.`,
  serial_date: (value) =>
    `${value} is a date shown as a number. Format the column as a date and save the file again.`,
  skipped_time: (value) =>
    `${value} doesn’t exist, because the clocks go forward that night.`,
  unknown_status: (value) =>
    `${value} isn’t a status. Use confirmed or cancelled.`,
};

export function describeRowError({
  problem,
  value,
}: Schema<'ImportRowError'>): string {
  return ROW_MESSAGES[problem](`“${value ?? ''}”`);
}

export function describeRefusal({ column, problem, row }: FileRefusal): {
  message: string;
  title: string;
} {
  const texts: Record<
    FileRefusal['problem'],
    [title: string, message: string]
  > = {
    duplicate_column: [
      'Two columns have the same name',
      `Rename one of the “${column ?? ''}” columns, and save the file again.`,
    ],
    invalid_json: [
      'The data couldn’t be read',
      'Your booking software must send each booking as JSON.',
    ],
    missing_columns: [
      'Some columns are missing',
      'Each booking needs an ID, a client, a location, a start and an end.',
    ],
    no_rows: [
      'This file has no bookings',
      'It needs a row of column names, with one booking in each row below it.',
    ],
    not_csv: [
      'This isn’t a CSV file',
      'Export your bookings as CSV. If you’re asked for an encoding, choose UTF-8.',
    ],
    spreadsheet: [
      'Save this spreadsheet as CSV first',
      'Excel: File › Save As › CSV\nNumbers: Export › CSV\nGoogle Sheets: Download › CSV',
    ],
    too_large: [
      'This is too large',
      'The limit is 10 MB. Export a shorter range of dates.',
    ],
    too_many_columns: [
      'This file has too many columns',
      'The limit is 500. Remove the ones that Crewpin doesn’t need.',
    ],
    too_many_rows: [
      'There are too many bookings',
      'The limit is 50,000 at a time. Export a shorter range of dates.',
    ],
    unclosed_quote: [
      'A quotation mark isn’t closed',
      `Remove the stray " in row ${String(row)}, and save the file again.`,
    ],
    unreadable: [
      'This file couldn’t be opened',
      'If it’s in cloud storage, download it to this phone and try again.',
    ],
  };
  const [title, message] = texts[problem];
  return { message, title };
}

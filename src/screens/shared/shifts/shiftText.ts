import type { Schema } from '@/data';

/** A shift without a booking has no `clientName`, and is named after its location. */
export function getEventTitle({
  clientName,
  locationName,
}: Pick<Schema<'TimesheetRow'>, 'clientName' | 'locationName'>): string {
  return clientName ?? locationName;
}

export function getShiftTitle({
  clientName,
  location,
}: Schema<'Shift'>): string {
  return getEventTitle({ clientName, locationName: location.name });
}

/** Formats "Harbor Loft, 18 Pier Street". */
export function formatVenue({
  address,
  name,
}: Pick<Schema<'ShiftLocation'>, 'address' | 'name'>): string {
  return address ? `${name}, ${address}` : name;
}

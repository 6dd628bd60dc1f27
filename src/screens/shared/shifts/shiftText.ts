import type { Schema } from '@/data';

export function getShiftTitle({
  clientName,
  location,
}: Schema<'Shift'>): string {
  return clientName ?? location.name;
}

/** Formats "Harbor Loft, 18 Pier Street". */
export function formatVenue({
  address,
  name,
}: Pick<Schema<'ShiftLocation'>, 'address' | 'name'>): string {
  return address ? `${name}, ${address}` : name;
}

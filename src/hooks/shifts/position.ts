import type { Schema } from '@/data';
import type { GeolocationService, Position, PositionFailure } from '@/platform';
import {
  evaluateGeofence,
  MAX_ACCURACY_M,
  type GeofenceEvaluation,
} from '@/utils/geofence';

export type Reading = GeofenceEvaluation & { position: Position };

/** Why the device could not be placed inside the geofence. */
export type PositionRefusal =
  | { kind: 'not_pinned' | PositionFailure }
  | { kind: 'outside' | 'too_imprecise'; reading: Reading };

/** Reads the position, once more if it is too imprecise, and tests it against the location's geofence. */
export async function locateDevice(
  geolocation: GeolocationService,
  { lat, lng, radiusM }: Schema<'ShiftLocation'>,
): Promise<PositionRefusal | { kind: 'inside'; reading: Reading }> {
  if (lat === null || lng === null) {
    return { kind: 'not_pinned' };
  }
  let result = await geolocation.readPosition();
  if (result.ok && result.position.accuracy > MAX_ACCURACY_M) {
    result = await geolocation.readPosition();
  }
  if (!result.ok) {
    return { kind: result.failure };
  }
  const { position } = result;
  const evaluation = evaluateGeofence({ lat, lng, radiusM }, position);
  return { kind: evaluation.outcome, reading: { ...evaluation, position } };
}

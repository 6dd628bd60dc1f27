import vectors from '../../server/tests/geofence-vectors.json';
import { evaluateGeofence } from './geofence';

function toCoordinates([lat = Number.NaN, lng = Number.NaN]: number[]) {
  return { lat, lng };
}

test.each(vectors)('matches the shared test vector: $name', (vector) => {
  const evaluation = evaluateGeofence(
    { ...toCoordinates(vector.pin), radiusM: vector.radiusM },
    { ...toCoordinates(vector.position), accuracy: vector.accuracyM },
  );

  expect(evaluation.outcome).toBe(vector.outcome);
  expect(evaluation.distanceM).toBeCloseTo(vector.distanceM, 2);
});

test('a position due east has a bearing of a quarter turn', () => {
  const evaluation = evaluateGeofence(
    { lat: 40, lng: -74, radiusM: 100 },
    { accuracy: 10, lat: 40, lng: -73.999 },
  );

  expect(evaluation.bearing).toBeCloseTo(Math.PI / 2);
});

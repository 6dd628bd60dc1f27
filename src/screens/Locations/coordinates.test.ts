import { formatCoordinates, parseCoordinates } from './coordinates';

test.each([
  '40.7128, -74.006',
  '40.7128,-74.006',
  ' 40.7128 -74.006\n',
  '(40.7128, -74.006)',
  '40.7128°, −74.006°',
  '40,7128, -74,006',
  '40,7128; -74,006',
  '40.71280° N, 74.00600° W',
  '40,71280° N, 74,00600° W',
  `40°42'46.08"N 74°00'21.6"W`,
  '40°42′46.08″N 74°0′21.6″W',
  'N 40° 42.768 W 074° 00.360',
  'geo:40.7128,-74.006?z=17',
  'geo:0,0?q=40.7128,-74.006(Harbor Loft)',
  'https://www.google.com/maps/@40.7128,-74.006,17z',
  'https://www.google.com/maps/place/Harbor+Loft/@40.7,-74.1,17z/data=!3m1!8m2!3d40.7128!4d-74.006',
  'https://www.google.com/maps/search/?api=1&query=40.7128%2C-74.006',
  'https://www.google.com/maps/search/40.7128,+-74.006',
  'https://maps.apple.com/?ll=40.7128,-74.006&q=Harbor%20Loft',
  'https://maps.apple.com/place?coordinate=40.7128,-74.006&name=Harbor%20Loft',
  'https://www.openstreetmap.org/?mlat=40.7128&mlon=-74.006#map=17/40.7/-74.1',
])('parses %j', (text) => {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(40.7128, 6) as number,
    lng: expect.closeTo(-74.006, 6) as number,
  });
});

test('a southern latitude is negative, and an eastern longitude positive', () => {
  expect(parseCoordinates('33.8568° S, 151.2153° E')).toEqual({
    lat: -33.8568,
    lng: 151.2153,
  });
});

test.each([
  '',
  '40.7128',
  '40,7128',
  '18 Pier Street',
  '91.0, 10.0',
  '10.0, 181.0',
  `40°72'00"N 74°00'00"W`,
  '40.7128, -74.006, 12',
  'https://maps.app.goo.gl/AbCdEf123',
])('rejects %j', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});

test('formats coordinates to six decimals', () => {
  expect(formatCoordinates({ lat: 40.7128004, lng: -74 })).toBe(
    '40.712800, -74.000000',
  );
});

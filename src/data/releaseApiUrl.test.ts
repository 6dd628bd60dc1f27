import { parseReleaseApiUrl } from './releaseApiUrl';

test('an HTTPS address is accepted', () => {
  expect(parseReleaseApiUrl('https://api.crewpin.test')).toBe(
    'https://api.crewpin.test',
  );
});

test.each([
  undefined,
  '',
  'https:',
  'api.crewpin.test',
  'http://api.crewpin.test',
])('%p is refused', (value) => {
  expect(() => parseReleaseApiUrl(value)).toThrow('CREWPIN_API_URL');
});

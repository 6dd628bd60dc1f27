import {
  buildIdentifierSchema,
  formatIdentifier,
  normalizeIdentifier,
} from './identifiers';

test('an e-mail address is trimmed and lower-cased', () => {
  expect(
    normalizeIdentifier(
      { kind: 'email', text: ' Mia+Work@Example.test ' },
      'US',
    ),
  ).toBe('mia+work@example.test');
});

test.each(['', 'mia', 'mia@example', 'mia @example.test', 'a@b@example.test'])(
  'the e-mail address "%s" is rejected',
  (text) => {
    expect(normalizeIdentifier({ kind: 'email', text }, 'US')).toBeNull();
  },
);

test.each([
  ['(212) 555-0142', 'US', '+12125550142'],
  ['020 7946 0958', 'GB', '+442079460958'],
  ['+44 20 7946 0958', 'US', '+442079460958'],
  ['+1 212 555 0142', '001', '+12125550142'],
])('the phone number %s in region %s becomes %s', (text, region, expected) => {
  expect(normalizeIdentifier({ kind: 'phone', text }, region)).toBe(expected);
});

test('the schema reports an incomplete phone number', () => {
  const result = buildIdentifierSchema('US').safeParse({
    kind: 'phone',
    text: '555-0142',
  });

  expect(result.error?.issues[0]?.message).toMatch(/^Enter a phone number/);
});

test('formatIdentifier groups the digits of a phone number', () => {
  expect(formatIdentifier('+12125550142')).toBe('+1 212 555 0142');
});

test('formatIdentifier keeps an e-mail address that contains a phone number', () => {
  expect(formatIdentifier('+12125550142@example.test')).toBe(
    '+12125550142@example.test',
  );
});

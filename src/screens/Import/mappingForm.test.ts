import {
  convertToMapping,
  convertToValues,
  mappingSchema,
} from './mappingForm';

const MAPPING = {
  clientName: 'Customer',
  endTime: 'End',
  externalId: 'ID',
  locationName: 'Venue',
  startsAt: 'Start',
};

test('a price column in major units survives the form', () => {
  const mapping = { ...MAPPING, price: 'Total' };

  expect(convertToMapping(convertToValues(mapping))).toEqual(mapping);
});

test('the standard price column stays in minor units', () => {
  const mapping = { ...MAPPING, priceMinor: 'Price Minor' };

  expect(convertToMapping(convertToValues(mapping))).toEqual(mapping);
});

test('a mapping without an end column is invalid', () => {
  const values = convertToValues({ ...MAPPING, endTime: undefined });

  expect(mappingSchema.safeParse(values).error?.issues[0]?.path).toEqual([
    'endTime',
  ]);
});

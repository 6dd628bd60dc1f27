import { convertToPickerDates, formatPickerDate } from './pickerValues';

test.each([
  ['date', '2027-03-14'],
  ['time', '00:00'],
  ['time', '02:30'],
  ['time', '23:59'],
] as const)('%s %s survives the round trip through a Date', (mode, value) => {
  expect(
    formatPickerDate(convertToPickerDates({ mode, value }).value, mode),
  ).toBe(value);
});

test('bounds on the selected day include the value', () => {
  const day = '2027-06-12';

  const { maximumDate, minimumDate, value } = convertToPickerDates({
    maximumDate: day,
    minimumDate: day,
    mode: 'date',
    value: day,
  });

  expect(Number(minimumDate)).toBeLessThan(Number(value));
  expect(Number(maximumDate)).toBeGreaterThan(Number(value));
});

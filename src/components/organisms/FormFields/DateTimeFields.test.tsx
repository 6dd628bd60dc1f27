import { fireEvent, screen } from '@testing-library/react-native';
import { useForm, useWatch } from 'react-hook-form';
import { Text } from 'react-native';

import { renderWithProviders } from '../../../../test/renderApp';
import { createStubApi } from '../../../../test/stubApi';
import { createTestServices } from '../../../../test/testServices';
import { DateTimeField } from './DateTimeFields';

/** June 12, 5:00 PM in Los Angeles. */
const INITIAL_INSTANT = '2027-06-13T00:00:00.000Z';

function TestForm() {
  const { control } = useForm({ defaultValues: { startsAt: INITIAL_INSTANT } });
  return (
    <>
      <DateTimeField
        control={control}
        label="Start"
        name="startsAt"
        timeZone="America/Los_Angeles"
      />
      <Text testID="value">{useWatch({ control, name: 'startsAt' })}</Text>
    </>
  );
}

async function pickValue(
  presentation: 'dialog' | 'inline',
  buttonName: RegExp,
  value: string,
) {
  const { Picker } = createTestServices().services.dateTimePicker;
  await renderWithProviders(<TestForm />, {
    adapter: createStubApi({}).adapter,
    services: { dateTimePicker: { Picker, presentation } },
    token: null,
  });
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  fireEvent.changeText(screen.getByLabelText('System picker'), value);
}

test('a time from the dialog is read in the field’s zone', async () => {
  await pickValue('dialog', /^Start time/, '09:30');

  expect(screen.getByTestId('value')).toHaveTextContent(
    '2027-06-12T16:30:00.000Z',
  );
});

test('a date across a clock change keeps the wall-clock time', async () => {
  await pickValue('inline', /^Start date/, '2027-12-12');
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(screen.getByTestId('value')).toHaveTextContent(
    '2027-12-13T01:00:00.000Z',
  );
});

test('closing the inline picker discards its value', async () => {
  await pickValue('inline', /^Start time/, '09:30');
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByTestId('value')).toHaveTextContent(INITIAL_INSTANT);
});

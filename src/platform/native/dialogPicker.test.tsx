import type { AndroidNativeProps } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { createDialogPicker } from './dialogPicker';

function renderPicker() {
  const dialogs = {
    dismiss: jest.fn(),
    open: jest.fn<undefined, [AndroidNativeProps]>(),
  };
  const Picker = createDialogPicker(dialogs);
  const props = {
    color: '#000000',
    colorScheme: 'light',
    mode: 'time',
    onChange: jest.fn(),
    onDismiss: jest.fn(),
    value: '17:00',
  } as const;
  render(<Picker {...props} />);
  return { dialog: dialogs.open.mock.lastCall?.[0], dialogs, Picker, props };
}

test('OK reports the wall-clock value', () => {
  const { dialog, props } = renderPicker();

  dialog?.onValueChange?.(
    { nativeEvent: { timestamp: 0, utcOffset: 0 } },
    new Date(2026, 0, 14, 21, 30),
  );

  expect(props.onChange).toHaveBeenCalledWith('21:30');
});

test('Cancel dismisses without a value', () => {
  const { dialog, props } = renderPicker();

  dialog?.onDismiss?.();

  expect(props.onDismiss).toHaveBeenCalledTimes(1);
  expect(props.onChange).not.toHaveBeenCalled();
});

test('a dialog that fails to open dismisses', () => {
  const { dialog, props } = renderPicker();

  dialog?.onError?.(new Error('no activity'));

  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});

test('new callbacks do not reopen the dialog', () => {
  const { dialogs, Picker, props } = renderPicker();

  screen.rerender(
    <Picker {...props} onChange={jest.fn()} onDismiss={jest.fn()} />,
  );

  expect(dialogs.open).toHaveBeenCalledTimes(1);
});

test('unmounting closes the dialog', () => {
  const { dialogs } = renderPicker();

  screen.unmount();

  expect(dialogs.dismiss).toHaveBeenCalledWith('time');
});

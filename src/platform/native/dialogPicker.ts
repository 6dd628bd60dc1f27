import type { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ComponentType } from 'react';

import type { DateTimePickerProps } from '../types';
import { convertToPickerDates, formatPickerDate } from './pickerValues';

/** The library's Android component reopens its dialog whenever a callback changes, so this one opens it once. */
export function createDialogPicker(
  dialogs: typeof DateTimePickerAndroid,
): ComponentType<DateTimePickerProps> {
  return function DialogPicker(props: DateTimePickerProps): null {
    const { mode } = props;
    const handleChange = useEffectEvent((date: Date) =>
      props.onChange(formatPickerDate(date, mode)),
    );
    const handleDismiss = useEffectEvent(() => props.onDismiss());
    const getDates = useEffectEvent(() => convertToPickerDates(props));

    useEffect(() => {
      dialogs.open({
        ...getDates(),
        mode,
        onDismiss: () => handleDismiss(),
        onError: () => handleDismiss(),
        onValueChange: (_event, date) => handleChange(date),
      });
      return () => void dialogs.dismiss(mode);
    }, [mode]);

    return null;
  };
}

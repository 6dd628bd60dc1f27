import SystemPicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps, DateTimePickerService } from '../types';
import { convertToPickerDates, formatPickerDate } from './pickerValues';

function InlinePicker(props: DateTimePickerProps): ReactElement {
  const { color, colorScheme, mode, onChange } = props;
  return (
    <SystemPicker
      {...convertToPickerDates(props)}
      accentColor={color}
      display={mode === 'date' ? 'inline' : 'spinner'}
      mode={mode}
      onValueChange={(_event, date) => onChange(formatPickerDate(date, mode))}
      style={styles.inlinePicker}
      themeVariant={colorScheme}
    />
  );
}

/** The library's Android component reopens its dialog whenever a callback changes, so this opens it once. */
function DialogPicker(props: DateTimePickerProps): null {
  const { mode } = props;
  const handleChange = useEffectEvent((date: Date) =>
    props.onChange(formatPickerDate(date, mode)),
  );
  const handleDismiss = useEffectEvent(() => props.onDismiss());
  const getDates = useEffectEvent(() => convertToPickerDates(props));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDates(),
      mode,
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
      onValueChange: (_event, date) => handleChange(date),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export const dateTimePickerService: DateTimePickerService =
  Platform.OS === 'ios'
    ? { Picker: InlinePicker, presentation: 'inline' }
    : { Picker: DialogPicker, presentation: 'dialog' };

const styles = StyleSheet.create({ inlinePicker: { alignSelf: 'center' } });

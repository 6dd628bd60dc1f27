import SystemPicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps, DateTimePickerService } from '../types';
import { createDialogPicker } from './dialogPicker';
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

export const dateTimePickerService: DateTimePickerService =
  Platform.OS === 'ios'
    ? { Picker: InlinePicker, presentation: 'inline' }
    : {
        Picker: createDialogPicker(DateTimePickerAndroid),
        presentation: 'dialog',
      };

const styles = StyleSheet.create({ inlinePicker: { alignSelf: 'center' } });

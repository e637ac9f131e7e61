import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { themes } from '../../constants/theme';
import type { DatePickerProps } from '../componentProps';

function openAndroidDialog(mode: 'date' | 'time', value: Date): Promise<Date | null> {
  return new Promise(resolve =>
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    }),
  );
}

/** Android has no combined picker, so a date dialog is followed by a time dialog. */
function AndroidDatePicker({ mode, value, onChange, onClose }: DatePickerProps): null {
  const showDialogs = useEffectEvent(async () => {
    const date = await openAndroidDialog('date', value);
    const result = date && mode === 'datetime' ? await openAndroidDialog('time', date) : date;
    if (result) {
      onChange(result);
    }
    onClose();
  });
  useEffect(() => {
    showDialogs();
  }, []);
  return null;
}

export function NativeDatePicker(props: DatePickerProps): ReactElement {
  if (Platform.OS === 'android') {
    return <AndroidDatePicker {...props} />;
  }
  return (
    <DateTimePicker
      accessibilityLabel={props.label}
      mode={props.mode}
      display="inline"
      value={props.value}
      themeVariant={props.scheme}
      accentColor={themes[props.scheme].colors.primary}
      onValueChange={(_event, date) => props.onChange(date)}
    />
  );
}

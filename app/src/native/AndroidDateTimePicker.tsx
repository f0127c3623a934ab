import { TIME_ZONE } from '@drehpunkt/domain';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../services/dateTimePicker';

/** Android has no combined picker, so `datetime` opens the date dialog and then the time dialog. */
function openDialog(props: DateTimePickerProps): void {
  DateTimePickerAndroid.open({
    mode: props.mode === 'time' ? 'time' : 'date',
    value: props.value,
    minimumDate: props.minimumDate,
    maximumDate: props.maximumDate,
    is24Hour: true,
    timeZoneName: TIME_ZONE,
    onDismiss: props.onCancel,
    onValueChange: (_event, value) => {
      if (props.mode === 'datetime') openDialog({ ...props, mode: 'time', value });
      else props.onConfirm(value);
    },
  });
}

export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const handleMount = useEffectEvent(() => openDialog(props));
  useEffect(() => handleMount(), []);
  return null;
}

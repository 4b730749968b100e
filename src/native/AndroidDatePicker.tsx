import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { toLocalDate, toPlainDate } from '../../domain';
import type { DatePickerProps } from '../services/device';

/**
 * Uses the imperative API, because the library's component resets the open
 * dialog to `value` whenever a callback prop changes identity.
 */
export function AndroidDatePicker({
  value,
  minimumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): null {
  const handleSelect = useEffectEvent(onSelect);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalDate(value),
      minimumDate: toLocalDate(minimumDate),
      onValueChange: (_event, date) => handleSelect(toPlainDate(date)),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss('date');
    };
  }, [value, minimumDate]);

  return null;
}

import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { getLocalDate } from '@/domain/dates';
import type { DatePickerProps } from '../date-picker';

export function DeviceDatePicker(props: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      // Local noon exists on every date, which midnight does not in some DST zones.
      value={parseISO(`${props.value}T12:00`)}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      onValueChange={(_event, date) => props.onChange(getLocalDate(date.getTime()))}
      onDismiss={props.onDismiss}
    />
  );
}

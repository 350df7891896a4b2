import NativePicker from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform } from 'react-native';
import type { DateTimePickerProps, DateTimePickerService } from '../services/dateTimePicker';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
/** A day without a daylight saving change, so that every time of day exists. */
const REFERENCE_DAY = new Date(2001, 0, 1);

function getCommonProps({ mode, value, minimumDate, maximumDate, onChange }: DateTimePickerProps) {
  return {
    mode,
    value: parse(value, PATTERNS[mode], REFERENCE_DAY),
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? endOfDay(parseISO(maximumDate)) : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(format(date, PATTERNS[mode])),
  };
}

function AndroidPicker(props: DateTimePickerProps) {
  // The library resets the open dialog whenever a callback changes, so it keeps the props of the first render.
  const [initialProps] = useState(() => ({ ...getCommonProps(props), onDismiss: props.onCancel }));
  return <NativePicker {...initialProps} is24Hour />;
}

function IosPicker(props: DateTimePickerProps) {
  return (
    <NativePicker
      {...getCommonProps(props)}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      locale={props.language === 'de' ? 'de-DE' : 'en-GB'}
    />
  );
}

export const dateTimePicker: DateTimePickerService =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: AndroidPicker }
    : { presentation: 'inline', Picker: IosPicker };

import { useEffect } from 'react';
import type { DateTimePickerProps, DateTimePickerService } from '../../src/services/dateTimePicker';

export interface FakeDateTimePicker extends DateTimePickerService {
  /** Confirms the open picker with `value`, as `YYYY-MM-DD` or `HH:mm`. */
  pickValue(value: string): void;
}

export function createFakeDateTimePicker(): FakeDateTimePicker {
  const openPickers = new Set<DateTimePickerProps>();

  function Picker(props: DateTimePickerProps) {
    useEffect(() => {
      openPickers.add(props);
      return () => {
        openPickers.delete(props);
      };
    }, [props]);
    return null;
  }

  function pickValue(value: string) {
    const [openPicker] = openPickers;
    if (!openPicker) throw new Error(`pickValue("${value}") requires an open picker`);
    openPicker.onChange(value);
  }

  return { presentation: 'dialog', Picker, pickValue };
}

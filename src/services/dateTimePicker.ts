import type { ComponentType } from 'react';
import type { LocalDate } from '../domain/records';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, according to `mode`. */
  value: string;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  /** ISO 639 code of the app's language. */
  language: string;
  onChange(value: string): void;
  onCancel(): void;
}

export interface DateTimePickerService {
  /**
   * A `dialog` picker opens when it mounts and calls `onChange` or `onCancel` once.
   * An `inline` picker reports each change, and the app supplies the sheet around it.
   */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DateTimePickerProps>;
}

import { useState } from 'react';
import type { LocalDate } from '../domain/records';
import { useFormat } from '../hooks/useFormat';
import { useLogbook } from '../hooks/useRuntime';
import { getToday } from '../logbook/logbook';
import { DateTimePrompt } from './DateTimePrompt';
import { PickerField, type PickerFieldOptions } from './PickerField';

interface DateFieldProps extends PickerFieldOptions {
  /** If null, the picker opens on today. */
  value: LocalDate | null;
  onChange(value: LocalDate): void;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  /** Replaces `formatDate` for the shown value. */
  formatValue?(value: LocalDate): string;
}

export function DateField({ value, onChange, minimumDate, maximumDate, formatValue, ...fieldProps }: DateFieldProps) {
  const logbook = useLogbook();
  const { formatDate } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar-outline"
        valueText={value ? (formatValue ?? formatDate)(value) : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePrompt
          mode="date"
          label={fieldProps.label}
          value={value ?? getToday(logbook)}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

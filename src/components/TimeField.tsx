import { useState } from 'react';
import { DateTimePrompt } from './DateTimePrompt';
import { PickerField, type PickerFieldOptions } from './PickerField';

interface TimeFieldProps extends PickerFieldOptions {
  /** `HH:mm`. If null, the picker opens on noon. */
  value: string | null;
  onChange(value: string): void;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField {...fieldProps} icon="time-outline" valueText={value ?? undefined} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DateTimePrompt
          mode="time"
          label={fieldProps.label}
          value={value ?? '12:00'}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

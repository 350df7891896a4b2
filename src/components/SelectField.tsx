import { useState } from 'react';
import { OptionSheet, type Option } from './OptionSheet';
import { PickerField, type PickerFieldOptions } from './PickerField';

interface SelectFieldProps<Value> extends PickerFieldOptions {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
}

/** A field that opens an OptionSheet. */
export function SelectField<Value extends string | number | null>(props: SelectFieldProps<Value>) {
  const { options, value, onChange, ...fieldProps } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="chevron-down"
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={props.label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

import { useState } from 'react';
import { Chip } from '../../components/Chip';
import { OptionSheet, type Option } from '../../components/OptionSheet';

interface FilterChipProps<Value> {
  title: string;
  /** Names the option that removes the filter. */
  allLabel: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

export function FilterChip<Value extends string>({
  title,
  allLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;

  return (
    <>
      <Chip
        label={selectedLabel ?? title}
        accessibilityLabel={`${title}: ${selectedLabel ?? allLabel}`}
        selected={value !== undefined}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Value | null>
        visible={isOpen}
        title={title}
        options={[{ value: null, label: allLabel }, ...options]}
        value={value ?? null}
        onChange={(newValue) => onChange(newValue ?? undefined)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

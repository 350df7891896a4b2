import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Chip } from '../../components/Chip';
import { OptionSheet, type Option } from '../../components/OptionSheet';

/** In a narrower window the three chips fit beside the search button only without their chevrons. */
const MIN_WINDOW_WIDTH_FOR_ICON = 388;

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
  const hasRoomForIcon = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_ICON;
  const selectedLabel = options.find((option) => option.value === value)?.label;

  return (
    <>
      <Chip
        label={selectedLabel ?? title}
        accessibilityLabel={`${title}: ${selectedLabel ?? allLabel}`}
        selected={value !== undefined}
        trailingIcon={hasRoomForIcon ? 'chevron-down' : undefined}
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

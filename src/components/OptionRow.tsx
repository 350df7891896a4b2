import { useState } from 'react';
import { ListRow } from './ListRow';
import { OptionSheet, type Option } from './OptionSheet';
import type { IconName } from '../constants/icons';

interface OptionRowProps<Value> {
  title: string;
  icon: IconName;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** A settings row that shows the chosen option and opens a sheet with all of them. */
export function OptionRow<Value extends string | number>({ title, icon, ...sheetProps }: OptionRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const chosenOption = sheetProps.options.find(({ value }) => value === sheetProps.value);
  return (
    <>
      <ListRow title={title} icon={icon} value={chosenOption?.label} onPress={() => setIsOpen(true)} />
      <OptionSheet {...sheetProps} visible={isOpen} title={title} onClose={() => setIsOpen(false)} />
    </>
  );
}

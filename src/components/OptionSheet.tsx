import { View } from 'react-native';
import type { IconName } from '../constants/icons';
import { useServices } from '../hooks/useRuntime';
import { Icon } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface OptionSheetProps<Value> {
  visible: boolean;
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  /** Called after `onClose`. */
  onChange(value: NoInfer<Value>): void;
  onClose(): void;
}

/** A sheet for choosing one option. */
export function OptionSheet<Value extends string | number | null>(props: OptionSheetProps<Value>) {
  const { options, value, onChange, ...sheetProps } = props;
  const { haptics } = useServices();

  function selectOption(option: Option<Value>) {
    haptics.playFeedback('selection');
    sheetProps.onClose();
    onChange(option.value);
  }

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        <ListGroup>
          {options.map((option) => {
            const isSelected = option.value === value;
            return (
              <ListRow
                key={String(option.value)}
                role="radio"
                aria-checked={isSelected}
                title={option.label}
                subtitle={option.description}
                icon={option.icon}
                accessory={
                  <Icon
                    name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                    size={24}
                    color={isSelected ? 'selected' : 'outline'}
                  />
                }
                onPress={() => selectOption(option)}
              />
            );
          })}
        </ListGroup>
      </View>
    </Sheet>
  );
}

import { useWindowDimensions, View } from 'react-native';
import { NARROW_WINDOW_WIDTH } from '../constants/theme';
import { useServices } from '../hooks/useRuntime';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { Option } from './OptionSheet';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  /** A value that no option has selects nothing. */
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
  readOnly?: boolean;
  hasError?: boolean;
}

/** A choice among two to four options, with the role `radio`. The segments wrap if large text needs more room. */
export function SegmentedControl<Value extends string | number>(props: SegmentedControlProps<Value>) {
  const { label, options, value, onChange, readOnly, hasError } = props;
  const { haptics } = useServices();
  const hasRoomForIcons = useWindowDimensions().width >= NARROW_WINDOW_WIDTH;

  function selectOption(option: Option<Value>) {
    haptics.playFeedback('selection');
    onChange(option.value);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row flex-wrap rounded-card border p-1 ${hasError ? 'border-danger' : 'border-border'} ${readOnly ? 'bg-inset' : 'bg-card'}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const idleColor = readOnly ? 'muted' : 'text';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            disabled={readOnly}
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => selectOption(option)}
            className={`min-h-10 grow flex-row items-center justify-center gap-1.5 rounded-full px-2 ${isSelected ? 'bg-selected' : ''}`}
          >
            {option.icon && hasRoomForIcons && (
              <Icon name={option.icon} size={15} color={isSelected ? 'onSelected' : 'muted'} />
            )}
            <AppText variant="captionStrong" color={isSelected ? 'onSelected' : idleColor}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

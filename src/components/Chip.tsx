import type { IconName } from '../constants/icons';
import { useServices } from '../hooks/useRuntime';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled' | 'className'> {
  label: string;
  onPress(): void;
  /** Sets only the look. A chip that toggles also takes `role` and `aria-checked`. */
  selected?: boolean;
  icon?: IconName;
  /** `chevron-down` for a chip that opens a sheet, `close` for one that removes a filter. */
  trailingIcon?: IconName;
  /** Default: 1. */
  numberOfLines?: number;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
}

/** A pressable pill for a filter or a suggestion. */
export function Chip(props: ChipProps) {
  const {
    label,
    onPress,
    selected,
    icon,
    trailingIcon,
    accessibilityLabel,
    className = '',
    numberOfLines = 1,
    ...roleProps
  } = props;
  const { haptics } = useServices();
  const color = selected ? 'onSelected' : 'text';

  function handlePress() {
    haptics.playFeedback('selection');
    onPress();
  }

  return (
    <Touchable
      label={accessibilityLabel ?? label}
      onPress={handlePress}
      hitSlop={4}
      className={`min-h-10 max-w-full shrink flex-row items-center gap-1.5 rounded-full border pl-3.5 ${trailingIcon ? 'pr-2.5' : 'pr-3.5'} ${selected ? 'border-selected bg-selected' : 'border-border bg-card'} ${className}`}
      {...roleProps}
    >
      {icon && <Icon name={icon} size={15} color={color} />}
      <AppText variant="captionStrong" color={color} numberOfLines={numberOfLines} className="shrink">
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={selected ? color : 'muted'} />}
    </Touchable>
  );
}

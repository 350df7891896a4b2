import { ActivityIndicator } from 'react-native';
import type { IconName } from '../constants/icons';
import { SHADOWS, type ColorName } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  gold: { className: 'bg-brand', color: 'onBrand' },
  navy: { className: 'bg-selected', color: 'onSelected' },
  outline: { className: 'border border-border bg-card', color: 'text' },
  quiet: { className: 'bg-inset', color: 'text' },
  danger: { className: 'bg-danger-tint', color: 'danger' },
  plain: { className: '', color: 'text' },
} satisfies Record<string, { className: string; color: ColorName }>;

const DISABLED_VARIANT = { className: 'bg-border', color: 'muted' } as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  /** `gold`, the default, is the one main action of a screen. `plain` has no ground. */
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  trailingIcon?: IconName;
  /** A 40 dp pill for use inside cards and rows. */
  small?: boolean;
  /** Adds the shadow of a button that lies over content. */
  floating?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers, where that alone is ambiguous. */
  accessibilityLabel?: string;
  /** For layout, such as `flex-1` or `self-start`. */
  className?: string;
}

export function Button(props: ButtonProps) {
  const { label, variant = 'gold', icon, trailingIcon, small, loading, disabled, className = '' } = props;
  const { colors } = useTheme();
  const { className: variantClassName, color } = disabled && variant !== 'plain' ? DISABLED_VARIANT : VARIANTS[variant];
  const sizeClassName = small ? 'min-h-10 gap-1.5 px-4 py-1.5' : 'min-h-14 gap-2 px-5 py-2';
  const iconSize = small ? 16 : 20;

  return (
    <Touchable
      label={props.accessibilityLabel ?? label}
      onPress={() => props.onPress()}
      disabled={disabled || loading}
      aria-busy={loading}
      hitSlop={small ? 4 : 0}
      style={props.floating && SHADOWS.floating}
      className={`flex-row items-center justify-center rounded-control ${sizeClassName} ${variantClassName} ${disabled ? 'opacity-60' : ''} ${className}`}
    >
      {loading && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !loading && <Icon name={icon} size={iconSize} color={color} />}
      <AppText variant={small ? 'captionStrong' : 'button'} color={color} className="shrink text-center">
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={color} />}
    </Touchable>
  );
}

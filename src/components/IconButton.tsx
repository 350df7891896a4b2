import type { IconName } from '../constants/icons';
import type { ColorName } from '../constants/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  outline: { className: 'border border-border bg-card', color: 'text' },
  selected: { className: 'bg-selected', color: 'onSelected' },
  gold: { className: 'bg-brand', color: 'onBrand' },
  plain: { className: '', color: 'muted' },
  onHero: { className: '', color: 'onHeroMuted' },
} satisfies Record<string, { className: string; color: ColorName }>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** Default: `outline`. */
  variant?: keyof typeof VARIANTS;
  /** 40 dp like a Chip, instead of 44 dp. */
  small?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'outline', small, disabled }: IconButtonProps) {
  const { className, color } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      hitSlop={4}
      className={`items-center justify-center rounded-full ${small ? 'h-10 w-10' : 'h-11 w-11'} ${className} ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

import { View } from 'react-native';
import type { IconName } from '../constants/icons';
import type { ColorName } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TONES = {
  neutral: { className: 'bg-inset', color: 'muted' },
  info: { className: 'bg-info-tint', color: 'info' },
  success: { className: 'bg-success-tint', color: 'success' },
  warning: { className: 'bg-warning-tint', color: 'warning' },
  danger: { className: 'bg-danger-tint', color: 'danger' },
  brand: { className: 'bg-brand', color: 'onBrand' },
  business: { className: 'bg-business-tint', color: 'business' },
  commute: { className: 'bg-commute-tint', color: 'commute' },
  private: { className: 'bg-private-tint', color: 'private' },
} satisfies Record<string, { className: string; color: ColorName }>;

export type BadgeTone = keyof typeof TONES;

interface BadgeProps {
  label: string;
  /** Default: `neutral`. */
  tone?: BadgeTone;
  icon?: IconName;
  /** For layout; in a column, pass `self-start`. */
  className?: string;
}

/** A tinted label that cannot be pressed. */
export function Badge({ label, tone = 'neutral', icon, className = '' }: BadgeProps) {
  const { className: toneClassName, color } = TONES[tone];
  return (
    <View className={`shrink flex-row items-center gap-1 rounded-full px-2.5 py-1 ${toneClassName} ${className}`}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText variant="smallStrong" color={color} numberOfLines={1} className="shrink">
        {label}
      </AppText>
    </View>
  );
}

import { View } from 'react-native';
import type { IconName } from '../constants/icons';
import type { ColorName } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TONES = {
  neutral: { className: 'bg-inset', color: 'muted', icon: 'information-circle' },
  info: { className: 'bg-info-tint', color: 'info', icon: 'information-circle' },
  success: { className: 'bg-success-tint', color: 'success', icon: 'checkmark-circle' },
  warning: { className: 'bg-warning-tint', color: 'warning', icon: 'alert-circle' },
  danger: { className: 'bg-danger-tint', color: 'danger', icon: 'warning' },
  alert: { className: 'bg-alert', color: 'onHero', icon: 'warning' },
} satisfies Record<string, { className: string; color: ColorName; icon: IconName }>;

interface NoticeProps {
  /** Default: `info`. `alert` is the solid red banner. */
  tone?: keyof typeof TONES;
  title?: string;
  message: string;
  icon?: IconName;
  /** A short label stays beside the text; a long one moves below it. */
  action?: { label: string; onPress(): void };
  className?: string;
}

export function Notice({ tone = 'info', title, message, icon, action, className = '' }: NoticeProps) {
  const { className: toneClassName, color, icon: defaultIcon } = TONES[tone];
  const isBanner = tone === 'alert';
  return (
    <View
      role={isBanner || tone === 'danger' ? 'alert' : undefined}
      className={`flex-row items-center gap-3 px-4 ${isBanner ? 'rounded-card py-4' : 'rounded-control py-3'} ${toneClassName} ${className}`}
    >
      <View className={isBanner ? 'h-10 w-10 items-center justify-center rounded-full bg-white/15' : ''}>
        <Icon name={icon ?? defaultIcon} color={color} />
      </View>
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <View className="shrink grow basis-44">
          {title ? (
            <AppText variant="bodyStrong" color={color}>
              {title}
            </AppText>
          ) : null}
          <AppText variant="caption" color={color}>
            {message}
          </AppText>
        </View>
        {action && (
          <Touchable
            label={action.label}
            onPress={() => action.onPress()}
            hitSlop={isBanner ? 6 : 12}
            className={`justify-center ${isBanner ? 'min-h-9 rounded-full bg-white px-3.5' : 'min-h-6'}`}
          >
            <AppText variant="captionStrong" color={isBanner ? 'alert' : color} className={isBanner ? '' : 'underline'}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

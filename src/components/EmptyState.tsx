import { View } from 'react-native';
import type { IconName } from '../constants/icons';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { IconCircle } from './IconCircle';
import { RouteIllustration } from './RouteIllustration';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Replaces the route illustration, for example when a search has no match. */
  icon?: IconName;
  /** What to do next. An outline button by default. */
  action?: ButtonProps;
}

/** Centres itself in the free height of its parent. */
export function EmptyState({ title, message, icon, action }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-4 px-4 py-8">
      {icon ? <IconCircle name={icon} size={80} background="brandTint" /> : <RouteIllustration />}
      <View className="max-w-72 gap-2">
        <AppText variant="heading" role="heading" className="text-center">
          {title}
        </AppText>
        {message ? (
          <AppText color="muted" className="text-center">
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <Button variant="outline" {...action} />}
    </View>
  );
}

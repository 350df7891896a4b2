import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';

interface TabScreenProps extends ScreenBodyProps {
  title: string;
  /** A string is shown as a caption. */
  subtitle?: ReactNode;
  /** A Chip or Badge at the right of the title. */
  accessory?: ReactNode;
  /** Lies over the bottom right corner. Leave 88 dp free below the content. */
  floatingAction?: ReactNode;
}

/** The layout of one of the four tabs. */
export function TabScreen({ title, subtitle, accessory, floatingAction, ...bodyProps }: TabScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-ground" style={{ paddingTop: insets.top }}>
      <View className="w-full max-w-content self-center px-4 pb-2 pt-3">
        <View className="min-h-10 flex-row items-center justify-between gap-3">
          <AppText variant="title" role="heading" className="pr-1">
            {title}
          </AppText>
          <View className="flex-1 flex-row justify-end">{accessory}</View>
        </View>
        {typeof subtitle === 'string' ? (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </View>
      <ScreenBody {...bodyProps} />
      {floatingAction ? <View className="absolute bottom-4 right-4">{floatingAction}</View> : null}
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AppText } from './AppText';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { toastStore } from './toastStore';

interface TabScreenProps extends ScreenBodyProps {
  title: string;
  /** A string is shown as a caption. */
  subtitle?: ReactNode;
  /** A Chip or Badge at the right of the title. */
  accessory?: ReactNode;
  /** Lies over the bottom right corner. Leave 88 dp free below the content. */
  floatingAction?: ReactNode;
}

const FLOATING_ACTION_MARGIN = 16;
/** The gap below a toast plus the one above it. */
const TOAST_MARGIN = 36;

/** Rises above a toast, so that neither covers the other. */
function FloatingActionFrame({ children }: { children: ReactNode }) {
  const bottom = useStore(toastStore, ({ toast, height }) => (toast ? height + TOAST_MARGIN : FLOATING_ACTION_MARGIN));
  return <View style={{ position: 'absolute', right: FLOATING_ACTION_MARGIN, bottom }}>{children}</View>;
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
      {floatingAction ? <FloatingActionFrame>{floatingAction}</FloatingActionFrame> : null}
    </View>
  );
}

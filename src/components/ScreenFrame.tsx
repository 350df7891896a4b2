import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';

export interface ScreenFrameProps extends ScreenBodyProps {
  /** A bar at the bottom that stays above the keyboard. Its children are stacked with an 8 dp gap. */
  footer?: ReactNode;
}

/** A full screen without a tab bar: safe areas, a fixed `header`, the content and a `footer`. */
export function ScreenFrame({ header, footer, ...bodyProps }: ScreenFrameProps & { header?: ReactNode }) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View className="flex-1 bg-ground" style={{ paddingTop: insets.top }}>
      <View className="w-full max-w-content self-center">{header}</View>
      <ScreenBody {...bodyProps} footerHeight={footer ? footerHeight : 0} bottomInset={footer ? 0 : insets.bottom} />
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View className="border-t border-border bg-card" style={{ paddingBottom: insets.bottom }}>
            <View
              className="w-full max-w-content gap-2 self-center px-4 py-3"
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

import { useState, type ReactNode, type Ref } from 'react';
import { RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useTheme } from '../hooks/useTheme';

export interface ScreenBodyProps {
  /**
   * By default the children scroll, with screen padding and a 12 dp gap. If false, they fill the screen without
   * padding; give a list `LIST_CONTENT_STYLE`.
   */
  scrollable?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  /** Enables pull to refresh on a scrollable screen. */
  onRefresh?(): void;
  refreshing?: boolean;
  children?: ReactNode;
}

/** Room below the focused field for its error text or suggestions. */
const FOCUSED_FIELD_MARGIN = 88;

/** The content area that the screen layouts share. `footerHeight` is the height of a bar that sits on the keyboard. */
export function ScreenBody(props: ScreenBodyProps & { footerHeight?: number; bottomInset?: number }) {
  const { scrollable = true, scrollRef, onRefresh, refreshing = false, footerHeight = 0, bottomInset = 0 } = props;
  const { colors } = useTheme();
  const [isScrolled, setIsScrolled] = useState(false);

  if (!scrollable) {
    return (
      <View className="w-full max-w-content flex-1 self-center" style={{ paddingBottom: bottomInset }}>
        {props.children}
      </View>
    );
  }
  return (
    <View className={`flex-1 border-t ${isScrolled ? 'border-border' : 'border-ground'}`}>
      <KeyboardAwareScrollView
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        scrollEventThrottle={16}
        ref={scrollRef}
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset }}
        refreshControl={
          onRefresh && <RefreshControl refreshing={refreshing} onRefresh={onRefresh} tintColor={colors.muted} />
        }
      >
        <View className="w-full max-w-content grow gap-3 self-center px-4 pb-6 pt-1">{props.children}</View>
      </KeyboardAwareScrollView>
    </View>
  );
}

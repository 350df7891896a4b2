import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

/** Keeps the label of the focused field visible. */
const SCROLL_MARGIN = 36;

/** The scrolling part of a Sheet. The keyboard makes it shorter, so it then moves the focused field to its top. */
export function SheetBody({ children }: { children: ReactNode }) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const animated = !useReducedMotion();

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) => {
        scrollRef.current?.scrollTo({ y: Math.max(0, y - SCROLL_MARGIN), animated });
      });
    });
    return () => subscription.remove();
  }, [animated]);

  return (
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} className="gap-3 px-4 pb-4">
        {children}
      </View>
    </ScrollView>
  );
}

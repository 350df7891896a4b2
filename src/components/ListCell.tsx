import { useLayoutEffect, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * The `CellRendererComponent` of a FlashList whose rows can disappear. Layout events are asynchronous, and FlashList
 * throws if one reaches it with the index of a row that has been removed meanwhile.
 */
export function ListCell({ onLayout, ref, style, children }: ViewProps & { ref?: Ref<View> }) {
  const currentOnLayout = useRef(onLayout);

  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);

  return (
    <View ref={ref} style={style} onLayout={(event) => currentOnLayout.current?.(event)}>
      {children}
    </View>
  );
}

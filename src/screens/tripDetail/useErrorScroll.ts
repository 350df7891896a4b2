import { useRef } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

/** Keeps a part of the preceding field visible. */
const SCROLL_MARGIN = 72;

/**
 * Scrolls a form to its first invalid field. `contentRef` belongs on a View around the whole form, and
 * `registerFields(...names)` returns the ref for the View around those fields.
 */
export function useErrorScroll<Field extends string>(fieldOrder: readonly Field[]) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const viewsByField = useRef(new Map<Field, View | null>());
  const animated = !useReducedMotion();

  function registerFields(...fields: Field[]) {
    return (view: View | null) => fields.forEach((field) => viewsByField.current.set(field, view));
  }

  function revealErrors(errors: Partial<Record<Field, unknown>>) {
    const field = fieldOrder.find((candidate) => errors[candidate] !== undefined);
    if (!field || !contentRef.current) return;
    viewsByField.current.get(field)?.measureLayout(contentRef.current, (_x, y) => {
      scrollRef.current?.scrollTo({ y: Math.max(0, y - SCROLL_MARGIN), animated });
    });
  }

  return { scrollRef, contentRef, registerFields, revealErrors };
}

import omit from 'lodash/omit';
import { useContext, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { SetOverlaysContext, type OverlayProps } from './OverlayHost';

/**
 * Shows `children` in the OverlayHost for as long as it is mounted. They get the host's contexts, and new props one
 * commit late, so the state of a text input belongs inside them, as with `form.Field`.
 */
export function Overlay(props: OverlayProps) {
  const id = useId();
  const setOverlays = useContext(SetOverlaysContext);
  if (!setOverlays) throw new Error('Overlay requires an OverlayHost');

  useLayoutEffect(() => setOverlays((overlays) => ({ ...overlays, [id]: props })), [id, props, setOverlays]);

  useLayoutEffect(() => {
    // The focused field is now covered.
    Keyboard.dismiss();
    return () => setOverlays((overlays) => omit(overlays, id));
  }, [id, setOverlays]);

  return null;
}

import { createContext, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastOutlet } from './ToastOutlet';

export interface OverlayProps {
  label: string;
  placement: 'center' | 'bottom';
  /** Called for a press on the backdrop and for Android's back button. */
  onClose(): void;
  children: ReactNode;
}

/** In the order of opening. */
type OverlaysById = Record<string, OverlayProps>;

export const SetOverlaysContext = createContext<Dispatch<SetStateAction<OverlaysById>> | null>(null);

const EDGE_MARGIN = 24;

function OverlayLayer({ placement, onClose, children, isCovered }: OverlayProps & { isCovered: boolean }) {
  const insets = useSafeAreaInsets();
  const isCentered = placement === 'center';
  return (
    <View aria-hidden={isCovered} className="absolute inset-0">
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0 bg-slate-950/60" />
      <KeyboardAvoidingView
        behavior="padding"
        // The content's own padding for the bottom inset may lie under the keyboard.
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={{ flex: 1 }}
      >
        <View
          pointerEvents="box-none"
          onAccessibilityEscape={onClose}
          className={`flex-1 items-center ${isCentered ? 'justify-center px-5' : 'justify-end'}`}
          style={{ paddingTop: insets.top + EDGE_MARGIN, paddingBottom: isCentered ? insets.bottom + EDGE_MARGIN : 0 }}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

/**
 * Stacks all open sheets and dialogs in one Modal. On iOS each Modal is a view controller, and React Native does not
 * wait for one transition before it starts the next: replacing a Modal, or closing two together, can leave an
 * invisible one that takes all touches.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [overlays, setOverlays] = useState<OverlaysById>({});
  const topOverlay = Object.values(overlays).at(-1);

  return (
    <SetOverlaysContext value={setOverlays}>
      {children}
      {topOverlay && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={topOverlay.label}
          onRequestClose={topOverlay.onClose}
        >
          {Object.entries(overlays).map(([id, overlay]) => (
            <OverlayLayer key={id} {...overlay} isCovered={overlay !== topOverlay} />
          ))}
          <ToastOutlet />
        </Modal>
      )}
    </SetOverlaysContext>
  );
}

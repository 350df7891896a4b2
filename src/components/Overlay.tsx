import type { ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastOutlet } from './ToastOutlet';

interface OverlayProps {
  label: string;
  placement: 'center' | 'bottom';
  /** Called for a press on the backdrop and for Android's back button. */
  onClose(): void;
  children: ReactNode;
}

/**
 * The modal layer under a Dialog or a Sheet. The Modal itself is not animated, because iOS does not present one
 * while another is still being dismissed.
 */
export function Overlay({ label, placement, onClose, children }: OverlayProps) {
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0 bg-slate-950/60" />
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={{ flex: 1 }}>
        <View
          pointerEvents="box-none"
          onAccessibilityEscape={onClose}
          className={`flex-1 items-center ${placement === 'center' ? 'justify-center px-5 pb-6' : 'justify-end'}`}
          style={{ paddingTop: insets.top + 24 }}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
      <ToastOutlet />
    </Modal>
  );
}

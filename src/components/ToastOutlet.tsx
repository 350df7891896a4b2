import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { SHADOWS } from '../constants/theme';
import type { ToastOptions } from '../hooks/useToast';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { IconCircle } from './IconCircle';
import { SlideIn } from './SlideIn';
import { findOutletToast, hideToast, toastStore } from './toastStore';
import { Touchable } from './Touchable';

/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 92;

const TONE_ICONS = {
  success: { name: 'checkmark', color: 'onBrand', background: 'brand' },
  info: { name: 'information', color: 'onBrand', background: 'onHeroMuted' },
  error: { name: 'alert', color: 'onHero', background: 'alert' },
} as const;

/** Draws the current toast. The OverlayHost has its own outlet, because its Modal covers the one at the root. */
export function ToastOutlet() {
  const outletId = useId();
  const insets = useSafeAreaInsets();
  const toast = useStore(toastStore, (state) => findOutletToast(state, outletId));

  useEffect(() => {
    toastStore.setState(({ outletIds }) => ({ outletIds: [...outletIds, outletId] }));
    return () => toastStore.setState(({ outletIds }) => ({ outletIds: outletIds.filter((id) => id !== outletId) }));
  }, [outletId]);

  if (!toast) return null;
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      pointerEvents="box-none"
      style={{ position: 'absolute', left: 16, right: 16, bottom: insets.bottom + BOTTOM_OFFSET, alignItems: 'center' }}
    >
      <SlideIn key={toast.message} distance={16} style={{ width: '100%', maxWidth: 480 }}>
        <Toast {...toast} />
      </SlideIn>
    </KeyboardStickyView>
  );
}

function Toast({ message, tone = 'success', action }: ToastOptions) {
  const { t } = useTranslation();

  function runAction() {
    hideToast();
    action?.onPress();
  }

  return (
    <View
      testID="toast"
      onLayout={({ nativeEvent }) => toastStore.setState({ height: nativeEvent.layout.height })}
      className="min-h-14 flex-row items-center rounded-control border border-white/10 bg-hero py-1 pl-3.5 pr-1"
      style={SHADOWS.floating}
    >
      <IconCircle size={28} {...TONE_ICONS[tone]} />
      <AppText variant="captionStrong" color="onHero" className="flex-1 py-2 pl-3">
        {message}
      </AppText>
      {action ? (
        <Touchable label={action.label} onPress={runAction} className="min-h-12 justify-center px-4">
          <AppText variant="bodyStrong" color="brand">
            {action.label}
          </AppText>
        </Touchable>
      ) : (
        <IconButton variant="onHero" icon="close" label={t('common.actions.dismiss')} onPress={hideToast} />
      )}
    </View>
  );
}

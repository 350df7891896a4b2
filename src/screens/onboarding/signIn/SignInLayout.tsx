import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Logo } from '../../../components/Logo';

/** The free height that the form needs beside the full brand block, and beside a single line of it. */
const MIN_HEIGHT_FOR_FULL_BRAND = 700;
const MIN_HEIGHT_FOR_COMPACT_BRAND = 480;

function Brand({ compact }: { compact: boolean }) {
  const { t } = useTranslation();
  return (
    <View className={`w-full max-w-content self-center px-6 ${compact ? 'py-5' : 'pb-8 pt-14'}`}>
      <View className={compact ? 'flex-row items-center gap-3' : 'gap-4'}>
        <Logo size={compact ? 52 : 84} />
        <AppText variant={compact ? 'title' : 'display'} color="onBrand" className="pr-1">
          Wegbuch
        </AppText>
      </View>
      <AppText variant={compact ? 'bodyStrong' : 'heading'} color="onBrand" className="mt-3 max-w-72">
        {t('onboarding.signIn.tagline')}
      </AppText>
    </View>
  );
}

/** The brand on gold above a sheet with the form. The brand gives way when the keyboard needs the room. */
export function SignInLayout({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const freeHeight = useWindowDimensions().height - insets.top - keyboardHeight;
  const hasRoomForBrand = freeHeight >= MIN_HEIGHT_FOR_COMPACT_BRAND;

  return (
    <View className="flex-1 overflow-hidden bg-brand" style={{ paddingTop: insets.top }}>
      <StatusBar style="dark" />
      <View className="absolute -right-24 -top-24 h-80 w-80 rounded-full bg-white/25" />
      <View className="absolute -left-12 top-64 h-32 w-32 rounded-full bg-white/20" />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
          <View className="grow">{hasRoomForBrand && <Brand compact={freeHeight < MIN_HEIGHT_FOR_FULL_BRAND} />}</View>
          <View className="rounded-t-sheet bg-card" style={{ paddingBottom: keyboardHeight > 0 ? 0 : insets.bottom }}>
            <View className="w-full max-w-content gap-3 self-center px-6 pb-4 pt-7">
              {children}
              {hasRoomForBrand && keyboardHeight === 0 && (
                <View className="flex-row items-center justify-center gap-1.5 py-1">
                  <Icon name="shield-checkmark" size={15} color="muted" />
                  <AppText variant="caption" color="muted" className="shrink">
                    {t('onboarding.signIn.privacyNote')}
                  </AppText>
                </View>
              )}
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}

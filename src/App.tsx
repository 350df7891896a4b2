import '../global.css';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { Inter_900Black_Italic } from '@expo-google-fonts/inter/900Black_Italic';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastProvider } from './components/ToastProvider';
import { RuntimeContext } from './hooks/useRuntime';
import { createI18n } from './i18n/createI18n';
import { RootNavigator } from './navigation/RootNavigator';
import { getRuntime } from './runtime/runtime';
import { RecoveryScreen } from './screens/RecoveryScreen';
import type { Services } from './services/services';

const FONT_FILES = {
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  Inter_900Black_Italic,
  ...Ionicons.font,
};

void SplashScreen.preventAutoHideAsync();

/** Opens the runtime while rendering, so that the error boundary catches a database that fails to open. */
function RuntimeRoot({ services }: { services: Services }) {
  const runtime = getRuntime(services);
  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={runtime.i18n}>
        <ToastProvider>
          <RootNavigator />
        </ToastProvider>
      </I18nextProvider>
    </RuntimeContext>
  );
}

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [recoveryI18n] = useState(() => createI18n(services.device.languageCode));
  // If the fonts fail to load, the system font is used.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  // The receiving app may still read a shared file after the share sheet has closed, so it is kept until this launch.
  useEffect(() => {
    try {
      services.files.deleteExportFiles();
    } catch (error) {
      console.warn('Deleting old export files failed; the next launch retries', error);
    }
  }, [services]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <I18nextProvider i18n={recoveryI18n}>
            <ErrorBoundary FallbackComponent={RecoveryScreen}>
              <RuntimeRoot services={services} />
            </ErrorBoundary>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

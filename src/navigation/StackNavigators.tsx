import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { useLogbookQuery } from '../hooks/useLogbookQuery';
import { useIsRestored } from '../hooks/useSyncStatus';
import type { Logbook } from '../logbook/logbook';
import { findTripDefaults, getPreferences } from '../logbook/preferences';
import { PermissionsScreen } from '../screens/onboarding/PermissionsScreen';
import { RestoreScreen } from '../screens/onboarding/RestoreScreen';
import { SignInScreen } from '../screens/onboarding/SignInScreen';
import { SetupScreen } from '../screens/records/SetupScreen';
import { SignedInEffects } from './SignedInEffects';
import { STACK_SCREENS } from './stackScreens';

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = { headerShown: false };

const ONBOARDING_SCREENS = { RestoreStep: RestoreScreen, PermissionsStep: PermissionsScreen, SetupStep: SetupScreen };

function findOnboardingStep(logbook: Logbook, isRestored: boolean): keyof typeof ONBOARDING_SCREENS | undefined {
  if (!isRestored) return 'RestoreStep';
  if (!getPreferences(logbook).hasSeenPermissions) return 'PermissionsStep';
  return findTripDefaults(logbook) ? undefined : 'SetupStep';
}

export function SignedOutNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  );
}

/** Registers only the first unfinished onboarding step, so that it cannot be skipped; after the last, all screens. */
export function SignedInNavigator() {
  const onboardingStep = useLogbookQuery(findOnboardingStep, useIsRestored());
  const screens = onboardingStep ? { [onboardingStep]: ONBOARDING_SCREENS[onboardingStep] } : STACK_SCREENS;

  return (
    <>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
      <SignedInEffects isOnboarded={!onboardingStep} />
    </>
  );
}

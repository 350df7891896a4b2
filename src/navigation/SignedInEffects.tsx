import { useNotificationTaps } from './useNotificationTaps';

interface SignedInEffectsProps {
  /** False during onboarding, when the routes of `STACK_SCREENS` do not exist yet. */
  isOnboarded: boolean;
}

/** Runs the hooks that last for as long as a user is signed in. They can use the workspace and the navigation. */
export function SignedInEffects({ isOnboarded }: SignedInEffectsProps) {
  useNotificationTaps(isOnboarded);
  return null;
}

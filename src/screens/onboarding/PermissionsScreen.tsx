import { OnboardingScreen } from '../../components/OnboardingScreen';

export function PermissionsScreen() {
  return <OnboardingScreen step={2} title="Permissions" description="" />;
}

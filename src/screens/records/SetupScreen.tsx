import { OnboardingScreen } from '../../components/OnboardingScreen';

export function SetupScreen() {
  return <OnboardingScreen step={3} title="Setup" description="" />;
}

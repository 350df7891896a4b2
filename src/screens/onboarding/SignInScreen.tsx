import { OnboardingScreen } from '../../components/OnboardingScreen';

export function SignInScreen() {
  return <OnboardingScreen step={1} title="SignIn" description="" />;
}

import { SignInButtons } from '@/components/account/SignInButtons';
import { Onboarding } from '@/components/onboarding/Onboarding';

export default function OnboardingRoute() {
  return <Onboarding signInStep={(finish) => <SignInButtons onSignedIn={finish} />} />;
}

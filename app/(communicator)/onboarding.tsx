import { SignInStep } from '@/components/account/SignInStep';
import { Onboarding } from '@/components/onboarding/Onboarding';

export default function OnboardingRoute() {
  return <Onboarding signInStep={(finish) => <SignInStep onSignedIn={finish} />} />;
}

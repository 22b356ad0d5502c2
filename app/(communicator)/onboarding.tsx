import { Onboarding } from '@/components/onboarding/Onboarding';

export default function OnboardingRoute() {
  return <Onboarding />;
}

import { Redirect, useLocalSearchParams } from 'expo-router';

import { TutorialScreen } from '@/components/help';
import { TUTORIAL_NAMES } from '@/services/help/tutorials';

export default function TutorialRoute() {
  const params = useLocalSearchParams();
  const name = TUTORIAL_NAMES.find((known) => known === params.name);
  return name ? <TutorialScreen key={name} name={name} /> : <Redirect href="/help" />;
}

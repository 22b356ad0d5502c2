import { TrainingScreen } from '@/components/help';

export default function TrainingRoute() {
  return <TrainingScreen />;
}

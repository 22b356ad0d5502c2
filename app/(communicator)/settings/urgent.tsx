import { UrgentScreen } from '@/components/access/call/UrgentScreen';
import { WhenLoaded } from '@/components/phrases/WhenLoaded';

export default function UrgentRoute() {
  return (
    <WhenLoaded>
      <UrgentScreen />
    </WhenLoaded>
  );
}

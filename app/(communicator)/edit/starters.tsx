import { StartersScreen } from '@/components/phrases/StartersScreen';
import { WhenLoaded } from '@/components/phrases/WhenLoaded';

export default function StartersRoute() {
  return (
    <WhenLoaded>
      <StartersScreen />
    </WhenLoaded>
  );
}

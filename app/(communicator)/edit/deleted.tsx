import { DeletedScreen } from '@/components/phrases/DeletedScreen';
import { WhenLoaded } from '@/components/phrases/WhenLoaded';

export default function DeletedRoute() {
  return (
    <WhenLoaded>
      <DeletedScreen />
    </WhenLoaded>
  );
}

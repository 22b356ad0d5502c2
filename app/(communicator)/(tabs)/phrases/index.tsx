import { BoardScreen } from '@/components/phrases/BoardScreen';
import { WhenLoaded } from '@/components/phrases/WhenLoaded';

export default function BoardRoute() {
  return (
    <WhenLoaded>
      <BoardScreen />
    </WhenLoaded>
  );
}

import { useLocalSearchParams } from 'expo-router';

import { CategoryScreen } from '@/components/phrases/CategoryScreen';
import { WhenLoaded } from '@/components/phrases/WhenLoaded';

export default function CategoryRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WhenLoaded>
      <CategoryScreen id={id} />
    </WhenLoaded>
  );
}

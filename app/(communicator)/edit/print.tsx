import { useLocalSearchParams } from 'expo-router';

import { WhenLoaded } from '@/components/phrases/WhenLoaded';
import { PrintScreen } from '@/components/print';

export default function PrintRoute() {
  const { category } = useLocalSearchParams<{ category?: string }>();
  return (
    <WhenLoaded>
      <PrintScreen parent="/phrases" only={category} />
    </WhenLoaded>
  );
}

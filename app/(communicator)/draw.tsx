import { useLocalSearchParams } from 'expo-router';

import { DrawScreen } from '@/components/draw/DrawScreen';

export default function DrawRoute() {
  return <DrawScreen noteId={useLocalSearchParams<{ note?: string }>().note} />;
}

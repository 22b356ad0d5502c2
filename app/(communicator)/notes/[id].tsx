import { useLocalSearchParams } from 'expo-router';

import { NoteScreen } from '@/components/notes/NoteScreen';
import { WhenLoaded } from '@/components/phrases/WhenLoaded';

export default function NoteRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WhenLoaded>
      <NoteScreen key={id} id={id} />
    </WhenLoaded>
  );
}

import { router } from 'expo-router';

import { NoteList } from '@/components/notes/NoteList';
import { WhenLoaded } from '@/components/phrases/WhenLoaded';

export default function NotesRoute() {
  return (
    <WhenLoaded>
      <NoteList back="/" onOpen={(id) => router.navigate({ pathname: '/notes/[id]', params: { id } })} />
    </WhenLoaded>
  );
}

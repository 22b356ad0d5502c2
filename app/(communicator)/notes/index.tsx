import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NoteList } from '@/components/notes/NoteList';
import { WhenLoaded } from '@/components/phrases/WhenLoaded';

export default function NotesRoute() {
  const { t } = useTranslation();
  return (
    <WhenLoaded title={t('shortcuts.names.notes')}>
      <NoteList back="/" onOpen={(id) => router.navigate({ pathname: '/notes/[id]', params: { id } })} />
    </WhenLoaded>
  );
}

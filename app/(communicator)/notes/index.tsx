import { useTranslation } from 'react-i18next';

import { NotesScreen } from '@/components/notes/NoteScreen';
import { WhenLoaded } from '@/components/phrases/WhenLoaded';

export default function NotesRoute() {
  const { t } = useTranslation();
  return (
    <WhenLoaded title={t('shortcuts.names.notes')}>
      <NotesScreen />
    </WhenLoaded>
  );
}

import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NoteScreen } from '@/components/notes/NoteScreen';
import { WhenLoaded } from '@/components/phrases/WhenLoaded';

export default function NoteRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WhenLoaded title={t('shortcuts.names.notes')}>
      <NoteScreen key={id} id={id} />
    </WhenLoaded>
  );
}

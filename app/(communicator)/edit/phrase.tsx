import { useLocalSearchParams } from 'expo-router';

import { PhraseEditorScreen, type PhraseAddress } from '@/components/phrases/editorScreens';
import { WhenLoaded } from '@/components/phrases/WhenLoaded';

export default function EditPhraseRoute() {
  const { id, category, cell, offered } = useLocalSearchParams<PhraseAddress>();
  return (
    <WhenLoaded>
      <PhraseEditorScreen {...{ id, category, cell, offered }} />
    </WhenLoaded>
  );
}

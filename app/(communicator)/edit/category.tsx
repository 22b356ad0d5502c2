import { useLocalSearchParams } from 'expo-router';

import { CategoryEditorScreen } from '@/components/phrases/editorScreens';
import { WhenLoaded } from '@/components/phrases/WhenLoaded';

export default function EditCategoryRoute() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <WhenLoaded>
      <CategoryEditorScreen id={id} />
    </WhenLoaded>
  );
}

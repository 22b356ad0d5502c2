import { useLocalSearchParams } from 'expo-router';

import { EditCategoriesScreen } from '@/components/phrases/EditCategoriesScreen';
import { EditPhrasesScreen } from '@/components/phrases/EditPhrasesScreen';
import { WhenLoaded } from '@/components/phrases/WhenLoaded';

export default function EditBoardRoute() {
  const { category } = useLocalSearchParams<{ category?: string }>();
  return (
    <WhenLoaded>
      {category ? <EditPhrasesScreen categoryId={category} /> : <EditCategoriesScreen />}
    </WhenLoaded>
  );
}

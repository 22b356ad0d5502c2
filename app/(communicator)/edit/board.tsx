import { useLocalSearchParams } from 'expo-router';

import { EditCategoriesScreen } from '@/components/phrases/EditCategoriesScreen';
import { EditPhrasesScreen } from '@/components/phrases/EditPhrasesScreen';
import { WhenLoaded } from '@/components/phrases/WhenLoaded';

export default function EditBoardRoute() {
  const { category, from } = useLocalSearchParams<{ category?: string; from?: string }>();
  return (
    <WhenLoaded>
      {category ? <EditPhrasesScreen categoryId={category} from={from} /> : <EditCategoriesScreen />}
    </WhenLoaded>
  );
}

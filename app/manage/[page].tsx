import { useLocalSearchParams } from 'expo-router';

import { ManagePage } from '@/components/manage';

export default function ManagePageRoute() {
  const { page } = useLocalSearchParams<{ page: string }>();
  return <ManagePage name={page} />;
}

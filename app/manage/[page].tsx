import { useLocalSearchParams } from 'expo-router';

import { WebPlatformPage } from '@/components/webPlatform';

export default function WebPlatformPageRoute() {
  const { page } = useLocalSearchParams<{ page: string }>();
  return <WebPlatformPage name={page} />;
}

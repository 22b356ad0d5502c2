import { Redirect, useLocalSearchParams } from 'expo-router';

import { VideoScreen } from '@/components/help';
import { VIDEO_NAMES } from '@/services/help/videos';

export default function VideoRoute() {
  const params = useLocalSearchParams();
  const name = VIDEO_NAMES.find((known) => known === params.name);
  return name ? <VideoScreen key={name} name={name} /> : <Redirect href="/help" />;
}

import { WebPlatformPage } from '@/components/webPlatform';

export default function WebPlatformHomeRoute() {
  return <WebPlatformPage name="phrases" />;
}

import { AppearanceScreen } from '@/components/appearance/AppearanceScreen';

export default function AppearanceRoute() {
  return <AppearanceScreen back="/settings" />;
}

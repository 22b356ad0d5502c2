import { HelpScreen } from '@/components/help';

export default function HelpRoute() {
  return <HelpScreen />;
}

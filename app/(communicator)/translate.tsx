import { TranslateScreen } from '@/components/assistant';

export default function TranslateRoute() {
  return <TranslateScreen />;
}

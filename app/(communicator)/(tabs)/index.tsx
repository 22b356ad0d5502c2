import { KeyboardScreen } from '@/components/keyboard/KeyboardScreen';
import { ShortcutBar } from '@/components/shortcuts/ShortcutBar';
import { useRecords } from '@/runtime/context';
import { barOf, isQuickReply } from '@/services/shortcuts';

export default function KeyboardRoute() {
  const types = barOf(useRecords('shortcut')).filter((type) => !isQuickReply(type));
  return <KeyboardScreen shortcuts={types.length > 0 && <ShortcutBar types={types} />} />;
}

import { ChatScreen } from '@/components/assistant';

export default function ChatRoute() {
  return <ChatScreen />;
}

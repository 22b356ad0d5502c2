import { Communicator } from '@/components/shell/Communicator';
import { Screens } from '@/components/shell/Screens';

export default function CommunicatorLayout() {
  return (
    <Communicator>
      <Screens />
    </Communicator>
  );
}

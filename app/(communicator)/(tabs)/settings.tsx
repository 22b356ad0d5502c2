import { router } from 'expo-router';

import { LockGate } from '@/components/lock/LockGate';
import { SettingsHome } from '@/components/settings/SettingsHome';

export default function SettingsRoute() {
  return (
    <LockGate onCancel={() => router.navigate('/')}>
      <SettingsHome />
    </LockGate>
  );
}

import { DeviceImport } from '@/components/import/DeviceImport';

export default function RestoreRoute() {
  return <DeviceImport purpose="restore" />;
}

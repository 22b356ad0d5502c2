import { DeviceImport } from '@/components/transfer/DeviceImport';

export default function RestoreRoute() {
  return <DeviceImport purpose="restore" />;
}

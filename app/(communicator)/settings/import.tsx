import { DeviceImport } from '@/components/transfer/DeviceImport';

export default function ImportRoute() {
  return <DeviceImport purpose="import" />;
}

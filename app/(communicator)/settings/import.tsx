import { DeviceImport } from '@/components/import/DeviceImport';

export default function ImportRoute() {
  return <DeviceImport purpose="import" />;
}

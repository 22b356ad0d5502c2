import { ManagePage } from '@/components/manage';

export default function ManageHomeRoute() {
  return <ManagePage name="phrases" />;
}

import { openDatabase } from '@/db/database';
import { createRuntime } from '@/runtime/createRuntime';
import { createShell } from '@/runtime/shell';
import { createApi } from '@/services/api';

import { fakeClock, settle } from './fakes/clock';
import { fakeDevice } from './fakes/device';

/** The whole runtime on real SQLite. Passing an earlier one's device and clock restarts the app. */
export async function startRuntime({
  clock = fakeClock(),
  device = fakeDevice(clock),
  api = createApi(''),
} = {}) {
  const name = 'sayleaf';
  const db = await openDatabase(await device.sqlite.open(`${name}.db`));
  const space = { name, db, durable: true, switchTo: async () => undefined };
  const runtime = await createRuntime(createShell({ device, clock, api }), space);
  await settle();
  return { ...runtime, device, clock };
}

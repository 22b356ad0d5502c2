import { createDevice } from '@/device';
import { systemClock } from '@/lib/clock';
import { createApp } from '@/runtime/app';
import { createApi } from '@/services/api';

/** Made outside React: the router mounts its layouts afresh when the browser goes back past a reload. */
export const app = createApp({
  device: createDevice(),
  clock: systemClock,
  api: createApi(process.env.EXPO_PUBLIC_SERVER_URL ?? ''),
});

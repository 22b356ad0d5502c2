import * as z from 'zod';

import { openEngines } from '../server/engines';
import { listen } from '../server/listen';
import { createLog } from '../server/log';
import { databaseSetting, engineSettingsSchema, portSetting } from '../server/settings';
import { openStore } from '../server/store';
import { createDevApp } from './devApp';
import { createFakeEngines } from './fakeEngines';
import { faultSchema } from './faults';
import { createMemoryStore } from './memoryStore';
import { addTestLogin, TEST_LOGIN } from './testLogin';

export const devSettingsSchema = engineSettingsSchema.safeExtend({
  DATABASE_URL: databaseSetting.optional(),
  PORT: portSetting.default(8081),
  HOST: z.string().default('localhost'),
  FAULT: faultSchema.default('none'),
});
export type DevSettings = z.infer<typeof devSettingsSchema>;

/** The API with whatever is real on this computer, and stand-ins for the rest. */
export async function startDevApi(settings: DevSettings, port: number) {
  const { DATABASE_URL, HOST, FAULT } = settings;
  const log = createLog('warn');
  const fakes = createFakeEngines();
  const {
    assist = fakes.assist,
    translate = fakes.translate,
    speech = fakes.speech,
  } = await openEngines(settings, log);
  const store = DATABASE_URL ? await openStore(DATABASE_URL, log) : createMemoryStore();
  if (!DATABASE_URL) await addTestLogin(store);

  const app = createDevApp(
    { store, log, engines: { assist, translate, speech } },
    { fault: FAULT, host: HOST },
  );
  const server = await listen(app, port, HOST);
  const kind = (engine: unknown) => (Object.values<unknown>(fakes).includes(engine) ? 'stand-in' : 'real');

  return {
    url: `http://${HOST}:${server.port}`,
    summary: [
      DATABASE_URL
        ? `API on port ${server.port}, on PostgreSQL, with no test login`
        : `API on port ${server.port}, in memory. Test login: ${TEST_LOGIN.email} / ${TEST_LOGIN.password}`,
      `AI Chat: ${kind(assist)}. Translate: ${kind(translate)}. Online voices: ${kind(speech)}.`,
    ],
    async close() {
      await server.close(0);
      await store.close();
    },
  };
}

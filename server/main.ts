import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { systemClock } from '@/lib/clock';

import { createApp } from './app';
import { openEngines } from './engines';
import { WEB_FOLDER } from './folders';
import { listen } from './listen';
import { createLog } from './log';
import { onStopSignal, runCommand } from './process';
import { environment, readSettings, serverSettingsSchema } from './settings';
import { openStore } from './store';
import { startUpkeep } from './upkeep';

runCommand(async () => {
  const settings = readSettings(serverSettingsSchema, environment());
  const log = createLog(settings.LOG_LEVEL);
  const engines = await openEngines(settings, log);
  const store = await openStore(settings.DATABASE_URL, log);
  const app = createApp({ store, engines, log, webFolder: WEB_FOLDER, proxies: settings.TRUST_PROXY });
  const server = await listen(app, settings.PORT, settings.HOST);
  const stopUpkeep = startUpkeep(store, systemClock, log);

  onStopSignal(async () => {
    await Promise.all([server.close(), stopUpkeep()]);
    await store.close();
    log.info('stopped');
  });

  if (!existsSync(join(WEB_FOLDER, 'index.html'))) log.warn('no web app to serve: run npm run build');
  log.info(
    { port: server.port, assist: !!engines.assist, translate: !!engines.translate, tts: !!engines.speech },
    'listening',
  );
});

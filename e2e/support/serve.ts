// Serves dist/ and the API at PORT, with the fake engines, on a PostgreSQL database that lasts until it is stopped.
import { startServer } from '@test/server';

import { WEB_FOLDER } from '../../server/folders';
import { createLog } from '../../server/log';
import { onStopSignal, runCommand } from '../../server/process';

runCommand(async () => {
  const port = Number(process.env.PORT ?? 0);
  const server = await startServer({
    store: 'postgres',
    port,
    webFolder: WEB_FOLDER,
    log: createLog('error'),
  });
  onStopSignal(server.close);
  console.log(server.url);
});

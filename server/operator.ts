import * as z from 'zod';

import { createLog } from './log';
import { operatorCommand } from './operatorCommands';
import { runCommand } from './process';
import { databaseSetting, environment, readSettings } from './settings';
import { openStore } from './store';

runCommand(async () => {
  const command = operatorCommand(process.argv.slice(2));
  const { DATABASE_URL } = readSettings(z.object({ DATABASE_URL: databaseSetting }), environment());
  const store = await openStore(DATABASE_URL, createLog('silent'));
  try {
    console.log(await command(store));
  } finally {
    await store.close();
  }
});

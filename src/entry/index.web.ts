import '@expo/metro-runtime';

import { app } from './app';
import { keepHistoryInOrder } from './browserHistory';

keepHistoryInOrder();

// The web platform must leave the database to the communicator's tab.
if (!location.pathname.startsWith('/manage')) app.boot();

// Loading the router blocks the page. It waits for the answer about the database's lock, so that
// SQLite's worker has been started and opens the file meanwhile.
// eslint-disable-next-line @typescript-eslint/no-require-imports -- import() would make it a second download
void Promise.allSettled([navigator.locks?.query()]).then(() => require('expo-router/entry'));

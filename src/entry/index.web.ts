import 'expo-router/entry';

import { app } from './app';
import { keepHistoryInOrder } from './browserHistory';

keepHistoryInOrder();

// The database opens while the router starts. The web platform must leave it to the communicator's tab.
if (!location.pathname.startsWith('/manage')) app.boot();

// Hermes has no plural rules of its own.
import 'intl-pluralrules';
import 'expo-router/entry';

import { app } from './app';

// The database opens while the router starts.
app.boot();

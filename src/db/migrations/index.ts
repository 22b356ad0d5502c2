import { records } from './01-records';
import { ngrams } from './02-ngrams';
import { history } from './03-history';
import { recentlyDeleted } from './04-recently-deleted';
import { sync } from './05-sync';
import { training } from './06-training';
import { historyStretches } from './07-history-stretches';
import { replacedFields } from './08-replaced-fields';

/** Append only: a database's `user_version` is the number of these that it has had. */
export const MIGRATIONS: readonly string[] = [
  records,
  ngrams,
  history,
  recentlyDeleted,
  sync,
  training,
  historyStretches,
  replacedFields,
];

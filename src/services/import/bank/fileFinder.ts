import { groupBy } from '@/lib/groupBy';

import { baseName, folderOf, isRecording, recordingName, tidyPath } from '../paths';
import type { PackageEntry, FileProblem } from '../types';

/** A file's name as a row spells it, and the folder of that row's list. */
export interface Mention {
  written: string;
  listFolder: string;
}

export type Match = PackageEntry | FileProblem;

/** From the strictest reading of a name to the loosest. */
const SPELLINGS = [
  baseName,
  recordingName,
  // Windows hides extensions, so people add a second. Excel saves 007 as 7.
  (path: string) => recordingName(recordingName(path)).replace(/^0+(?=\d+$)/, ''),
];

const FROM_A_COMPUTER = /^([a-z]+:|[\\/~])/i;
const MOST_STEPS = 8;

/** "a/b/" gives "a/b/" and "b/". */
function endingsOf(folder: string): string[] {
  const steps = folder.split('/').slice(-MOST_STEPS - 1, -1);
  return steps.map((_, from) => `${steps.slice(from).join('/')}/`);
}

const parentOf = (folder: string) => folderOf(folder.slice(0, -1));
const folderKey = (path: string) => folderOf(path).toLowerCase();

/**
 * Finds what rows mean by their file names. A recorder starts its numbers again in each folder, so a row
 * would sooner have no recording than one that may be another message's.
 */
export function createFileFinder(entries: readonly PackageEntry[], listFolders: readonly string[]) {
  const byPath = groupBy(entries, ({ path }) => path);
  const folders = new Set(entries.map(({ path }) => folderKey(path)));
  for (const folder of folders) folders.add(parentOf(folder));
  const endingIn = groupBy(
    [...folders].flatMap((folder) => endingsOf(folder).map((ending) => ({ ending, folder }))),
    ({ ending }) => ending,
  );

  const withList = new Set(listFolders.map((folder) => folder.toLowerCase()));
  /** A folder's recordings belong to the nearest list, in it or above it. */
  function ownerOf(folder: string) {
    let owner = folder;
    while (owner !== '' && !withList.has(owner)) owner = parentOf(owner);
    return owner;
  }
  const recordings = entries.filter(({ path }) => isRecording(path));
  const owners = new Set(recordings.map(({ path }) => ownerOf(folderKey(path))));

  function indexBy(scopeOf: (folder: string) => string) {
    const indexes = SPELLINGS.map((spell) =>
      groupBy(recordings, ({ path }) => scopeOf(folderKey(path)) + spell(path.toLowerCase())),
    );
    return (scope: string, path: string) =>
      SPELLINGS.map((spell, at) => indexes[at].get(scope + spell(path))).find(Boolean) ?? [];
  }
  const inFolder = indexBy((folder) => folder);
  const ownedBy = indexBy(ownerOf);

  /** The package's folders that a row's folder can stand for. */
  function foldersMeant({ written, listFolder }: Mention): string[] {
    if (!/[\\/]/.test(written)) return [];
    const direct = folderKey(tidyPath(listFolder + written));
    if (folders.has(direct)) return [direct];
    const named = folderKey(tidyPath(written));
    const ending = endingsOf(named).find((each) => endingIn.has(each)) ?? '';
    const [before = ''] = endingsOf(named.slice(0, -ending.length)).slice(-1);
    // "Week 1/Monday" is not "Week 2/Monday", though a computer's own folders may stand before either.
    const fits = (folder: string) =>
      ending === named ||
      folder === listFolder.toLowerCase() + ending ||
      (FROM_A_COMPUTER.test(written) && !endingIn.has(before));
    return (endingIn.get(ending) ?? []).map(({ folder }) => folder).filter(fits);
  }

  /** All the rows are matched together, since what one names is not for another to take. */
  return function findFiles(rows: readonly Mention[]): Match[] {
    const mentions = rows.map(({ written: quoted, listFolder }) => {
      // Windows' "Copy as path" adds quotation marks.
      const written = quoted.replace(/^"(.+)"$/, '$1');
      const path = tidyPath(listFolder + written);
      const meant = foldersMeant({ written, listFolder });
      return {
        written,
        list: listFolder.toLowerCase(),
        path: path.toLowerCase(),
        meant,
        exact: byPath.get(path),
      };
    });
    const namedFiles = new Set(mentions.flatMap(({ exact }) => exact ?? []));
    const namedFolders = new Set(mentions.flatMap(({ meant }) => meant));

    function looseMatches({ written, list, path, meant }: (typeof mentions)[number]): PackageEntry[] {
      if (written === '') return [];
      if (meant.length > 0) return meant.flatMap((folder) => inFolder(folder, path));
      const beside = inFolder(list, path);
      const namesFolder = /[\\/]/.test(written);
      if (beside.length > 0 || (namesFolder && !FROM_A_COMPUTER.test(written))) return beside;
      const owned = ownedBy(owners.has(list) ? list : ownerOf(parentOf(list)), path);
      return namesFolder && owned.length === 1 && namedFolders.has(folderKey(owned[0].path)) ? [] : owned;
    }

    const found = mentions.map((mention) => ({ ...mention, files: mention.exact ?? looseMatches(mention) }));
    const rivals = groupBy(
      new Map(found.map((each) => [each.path, each])).values(),
      ({ files }) => files.length === 1 && files[0],
    );
    return found.map(({ exact, files: [file, another] }) => {
      if (another) return 'ambiguous_file';
      if (exact) return file;
      if (!file || namedFiles.has(file)) return 'missing_file';
      return rivals.get(file)?.length === 1 ? file : 'ambiguous_file';
    });
  };
}

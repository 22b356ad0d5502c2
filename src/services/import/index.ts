import { readPackage } from './readPackage';
import { saveDraft } from './saveDraft';
import type { Destination, Job, Package } from './types';
import { withMediaSink } from './unpackMedia';

export { openPackage, parseEach } from './package';
export { baseName } from './paths';
export { readPackage } from './readPackage';
export { refusalOf, refuse, stopIfCancelled } from './refusal';
export { isObject, parseJson } from './text';
export type * from './types';
export { unpackMedia, withMediaSink } from './unpackMedia';

/** Brings in a message bank or a set of boards: all that can be read of it or, on failure, nothing. */
export const importPackage = (source: Package, destination: Destination, job: Job) =>
  withMediaSink(destination, job, async (sink) =>
    saveDraft(await readPackage(source, sink), destination, job.signal),
  );

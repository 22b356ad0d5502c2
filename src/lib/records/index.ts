export { differingFields, fingerprint } from './fields';
export { mergeRecords, overruledIn } from './mergeRecords';
export { isLater, retimed, stampChanges, withStamp } from './stamps';
export { blankTombstone, isBlank, keptCopy } from './tombstone';

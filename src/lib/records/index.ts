export { differingFields, fingerprint } from './fields';
export { mergeRecords, overruledIn } from './mergeRecords';
export { isLater, retimed, stampChanges, unchosen, withStamp } from './stamps';
export { blankTombstone, isBlank, keptCopy } from './tombstone';

export { createDamage, mendRecords, SET_ASIDE, watchForDamage, type DamageStore } from './damage';
export { isSpaceDamaged, openSpaceFile, repairSpace } from './spaceFile';
export { keepStrayMedia } from './strays';

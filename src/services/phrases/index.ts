export {
  boardOf,
  captionOf,
  categoriesOf,
  colorAt,
  keepingBoard,
  reachedFrom,
  targetOf,
  messageTextOf,
  type BoardTables,
  type Section,
} from './board';
export {
  blankCategory,
  blankPhrase,
  checkCategory,
  checkPhrase,
  editableIn,
  hasChanged,
  linkingTo,
  lossOfTake,
  savingCategory,
  savingPhrase,
  type Checked,
  type Problem,
} from './drafts';
export {
  canMove,
  deletingCategory,
  deletingPhrases,
  moving,
  movingPhrases,
  ordersIn,
  reordering,
  type Move,
} from './edits';
export { createKeptDrafts, type DraftKeeper, type KeptDraft, type KeptDrafts } from './keptDrafts';
export { hostOf } from './link';
export { byOrder, ordersAfter } from './order';
export { cellsOf, keepingPlaces, movingToCell, positionAt, type Cell, type Gap } from './positions';
export { createRecentlyDeleted, type DeletedEntry } from './recentlyDeleted';
export { askAboutMergedRecording, NO_RECORDING, savePhrase, type RewordingDeps } from './rewording';
export { createPhraseSearch, findCategories } from './search';
export { createPhraseSpeaker } from './speaker';
export { createTakes } from './takes';
export { createTiles } from './tiles';
export { createTrail } from './trail';

export {
  boardOf,
  captionOf,
  categoriesOf,
  colorAt,
  keepingBoard,
  wordsOf,
  type BoardTables,
  type Section,
} from './board';
export {
  blankCategory,
  blankPhrase,
  checkCategory,
  checkPhrase,
  hasChanged,
  savingCategory,
  savingPhrase,
  type Checked,
  type Problem,
} from './drafts';
export { deletingCategory, deletingPhrases, movingPhrases, ordersIn, reordering } from './edits';
export { createKeptDrafts, type DraftKeeper, type KeptDraft, type KeptDrafts } from './keptDrafts';
export { hostOf } from './link';
export { byOrder, ordersAfter } from './order';
export { createRecentlyDeleted, type DeletedEntry } from './recentlyDeleted';
export { createPhraseSearch } from './search';
export { createPhraseSpeaker } from './speaker';
export { addingStarters, STARTER_SETS, type StarterSet } from './starters';
export { createTakes } from './takes';
export { createTiles } from './tiles';

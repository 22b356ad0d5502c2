export { boardOf, captionOf, categoriesOf, colorAt, type Section } from './board';
export {
  blankCategory,
  blankPhrase,
  changedFields,
  checkCategory,
  checkPhrase,
  savingCategory,
  savingPhrase,
  type Checked,
  type Problem,
  type Problems,
} from './drafts';
export { deletingCategory, deletingPhrases, movingPhrases, ordersIn, reordering } from './edits';
export { hostOf, parseLink } from './link';
export { byOrder, ordersAfter, placeAt } from './order';
export { createRecentlyDeleted, KEPT_DAYS, type DeletedEntry } from './recentlyDeleted';
export { createPhraseSearch, searchTermsOf } from './search';
export { createPhraseSpeaker } from './speaker';
export { addingStarters, STARTER_SETS, type StarterSet } from './starters';

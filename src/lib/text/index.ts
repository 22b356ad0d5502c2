export { capitalise, isCapitalised, lowerCase, upperCase } from './casing';
export { fitsTyped, fold, searchFold, searchTermsOf, toHiragana, toKatakana } from './folding';
export { graphemeAfter, graphemeBefore, graphemes, snapToGrapheme } from './graphemes';
export {
  drawnPosition,
  groupedNumbers,
  hasRightToLeft,
  ORDER_MARKS,
  textPosition,
  withNumbersInOrder,
  withoutOrderMarks,
} from './numberOrder';
export { runsByScript } from './scriptRuns';
export { checksum, passageOf, slicePassage, stretchesOf, type Passage, type Stretch } from './stretches';
export {
  endsSentence,
  isLearnable,
  splitSentences,
  tokenise,
  wordAround,
  wordAtCaret,
  wordSpans,
  wordsOf,
  type Segmenter,
  type WordSpan,
} from './words';

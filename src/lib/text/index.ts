export { capitalise, isCapitalised, lowerCase, upperCase } from './casing';
export { fitsTyped, fold, searchFold, toHiragana, toKatakana } from './folding';
export { graphemeAfter, graphemeBefore, graphemes, snapToGrapheme } from './graphemes';
export { runsByScript, type ScriptRun } from './scriptRuns';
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

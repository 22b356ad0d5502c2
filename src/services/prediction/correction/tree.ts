import { branches, exactly, type Lexicon, type Span } from '../ranking/lexicon';
import { COSTS } from './costs';
import { VOWELS } from './sounds';

const ANY_VOWEL = VOWELS.join('');

/** The words that begin alike. A node's children are found when a search first passes through it. */
export interface Node extends Omit<Span, 'weight'> {
  letter: string;
  /** Of its commonest word, in nats. */
  rarity: number;
  /** The cost of leaving its letter out. */
  missing: number;
  /** Commonest first. */
  children: Node[] | null;
  /** The children's letters, in the same order. */
  letters: string;
  /** Where the words that are no longer than the prefix end. */
  wholeEnd: number;
}

export function nodeOf(lexicon: Lexicon, span: Span): Node {
  const { prefix, start, end } = span;
  const letter = prefix.slice(-1);
  const single = ANY_VOWEL.includes(letter) ? COSTS.missingVowel : COSTS.missingLetter;
  const missing = letter === prefix.at(-2) ? COSTS.missingDouble : single;
  return {
    prefix,
    start,
    end,
    letter,
    rarity: prefix ? lexicon.rarityOf(start, end) : 0,
    missing: missing + (prefix.length === 1 ? COSTS.atFirstLetter : 0),
    children: null,
    letters: '',
    wholeEnd: exactly(lexicon, span).end,
  };
}

export function grow(lexicon: Lexicon, node: Node): Node[] {
  const spans = branches(lexicon, { prefix: node.prefix, start: node.start, end: node.end, weight: 1 });
  const children = spans.map((span) => nodeOf(lexicon, span)).sort((a, b) => a.rarity - b.rarity);
  node.letters = children.map(({ letter }) => letter).join('');
  return (node.children = children);
}

export function descend(lexicon: Lexicon, from: Node, letters: string): Node | undefined {
  let node: Node | undefined = from;
  for (let at = 0; node && at < letters.length; at++) {
    const children: (Node | undefined)[] = node.children ?? grow(lexicon, node);
    node = children[node.letters.indexOf(letters[at])];
  }
  return node;
}

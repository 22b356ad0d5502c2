import { branches, exactly, hasWords, narrow, type Lexicon, type Span } from '../ranking/lexicon';
import { COSTS } from './costs';
import { VOWELS } from './sounds';

const ANY_VOWEL = VOWELS.join('');
/** Among so few words, it is quicker to find every child at once. */
const FEW_WORDS = 24;

/** The words that begin alike. Each child is found when a search first asks for it. */
export interface Node extends Omit<Span, 'weight'> {
  letter: string;
  /** Of its commonest word, in nats. */
  rarity: number;
  /** The cost of leaving its letter out. */
  missing: number;
  /** The next letters that were asked for, and the child of each, if any word goes on so. */
  letters: string;
  found: (Node | undefined)[];
  /** All of them, commonest first. */
  children: Node[] | null;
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
    letters: '',
    found: [],
    children: null,
    wholeEnd: exactly(lexicon, span).end,
  };
}

const spanOf = ({ prefix, start, end }: Node): Span => ({ prefix, start, end, weight: 1 });

export function childrenOf(lexicon: Lexicon, node: Node): Node[] {
  if (node.children) return node.children;
  const children = branches(lexicon, spanOf(node))
    .map((span) => node.found[node.letters.indexOf(span.prefix.slice(-1))] ?? nodeOf(lexicon, span))
    .sort((a, b) => a.rarity - b.rarity);
  node.letters = children.map(({ letter }) => letter).join('');
  return (node.found = node.children = children);
}

export function childOf(lexicon: Lexicon, node: Node, letter: string): Node | undefined {
  if (!node.children && node.end - node.start <= FEW_WORDS) childrenOf(lexicon, node);
  const index = node.letters.indexOf(letter);
  if (index >= 0) return node.found[index];
  if (node.children) return undefined;
  const span = narrow(lexicon, spanOf(node), letter);
  const child = hasWords(span) ? nodeOf(lexicon, span) : undefined;
  node.letters += letter;
  node.found.push(child);
  return child;
}

export function descend(lexicon: Lexicon, from: Node, letters: string): Node | undefined {
  let node: Node | undefined = from;
  for (let at = 0; node && at < letters.length; at++) node = childOf(lexicon, node, letters[at]);
  return node;
}

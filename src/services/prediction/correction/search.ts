import type { Lexicon, Span } from '../ranking/lexicon';
import { COSTS, type Stroke } from './costs';
import { VOWELS } from './sounds';
import type { Speller } from './speller';
import { descend, grow, nodeOf, type Node } from './tree';

const MOST_COST = 17;
const LONGEST_SOUND = 4;
/** The word under way, that word joined to the one before, and the parts of two words run together. */
const TRAILS_KEPT = 6;

/** The beginnings of words that the strokes up to this one may have meant, each with the cost of its mistakes. */
interface Step {
  stroke: Stroke;
  guesses: { node: Node; cost: number }[];
}

function extraCost({ letter }: Stroke, previous: Stroke, isVowel: boolean): number {
  // Words are filed without these.
  if (letter === "'" || letter === '"') return 0;
  if (letter === previous.letter) return COSTS.extraDouble;
  if (previous.letter === '') return COSTS.extraLetter + COSTS.atFirstLetter;
  if (isVowel) return letter === 'e' ? COSTS.extraE : COSTS.extraVowel;
  return letter in previous.slips ? COSTS.extraNeighbour : COSTS.extraLetter;
}

/** One step of a beam search down the tree of words. */
function advance(lexicon: Lexicon, trail: readonly Step[], stroke: Stroke, speller: Speller): Step {
  const { letter, slips } = stroke;
  const last = trail[trail.length - 1];
  const vowels = VOWELS.find((group) => group.includes(letter)) ?? '';
  const { vowelForVowel, otherLetter, atFirstLetter, width } = COSTS;
  const found = new Map<Node, number>();
  /** What a guess's cost and rarity must stay under. */
  let limit = Infinity;

  function keep(node: Node | undefined, cost: number) {
    if (!node || cost > MOST_COST || cost >= (found.get(node) ?? Infinity)) return;
    if (cost > 0 && cost + node.rarity > limit) return;
    found.set(node, cost);
    if (cost + node.rarity + width < limit) limit = cost + node.rarity + width;
  }

  /** Takes the stroke for each next letter, and again after leaving that letter out. */
  function spread(node: Node, cost: number) {
    const children = node.children ?? grow(lexicon, node);
    const surcharge = node.prefix === '' ? atFirstLetter : 0;
    for (let index = 0; index < children.length; index++) {
      const child = children[index];
      const room = limit - cost - child.rarity;
      if (room < 0) break;
      const meant = child.letter;
      const misspelt =
        meant === letter ? 0 : surcharge + (vowels && vowels.includes(meant) ? vowelForVowel : otherLetter);
      const slip = slips[meant] ?? misspelt;
      const added = slip < misspelt ? slip : misspelt;
      if (added <= room) keep(child, cost + added);
      if (child.missing <= room) spread(child, cost + child.missing);
    }
  }

  const extra = extraCost(stroke, last.stroke, vowels !== '');
  // The likeliest go first, which lowers the limit for the rest.
  for (const { node, cost } of last.guesses) {
    if (cost + node.rarity > limit && cost > 0) continue;
    keep(descend(lexicon, node, letter), cost);
    keep(node, cost + extra);
  }
  for (const { node, cost } of last.guesses) if (cost + node.rarity < limit) spread(node, cost);

  /** The latest so many strokes stand for any of these spellings. */
  function respell(length: number, spellings: readonly string[], added: number) {
    for (const { node, cost } of trail[trail.length - length].guesses) {
      if (cost + added + node.rarity > limit) break;
      for (const spelling of spellings) keep(descend(lexicon, node, spelling), cost + added);
    }
  }
  if (trail.length > 1) respell(2, [letter + last.stroke.letter], COSTS.swapped);
  for (let length = 1, typed = letter; length <= Math.min(LONGEST_SOUND, trail.length); length++) {
    const spellings = speller.soundAlikes.get(typed);
    if (spellings)
      respell(length, spellings, COSTS.soundAlike + (length === trail.length ? COSTS.soundFirst : 0));
    typed = trail[trail.length - length].stroke.letter + typed;
  }

  const guesses = Array.from(found, ([node, cost]) => ({ node, cost }))
    .sort((a, b) => a.cost + a.node.rarity - b.cost - b.node.rarity)
    .filter(({ cost }, place) => place < COSTS.beam || cost === 0);
  return { stroke, guesses };
}

/**
 * Finds the words that some strokes may have been meant to begin, weighted by how well each explains them.
 * It keeps its latest searches, so that a key costs one step however long the word is.
 */
export function createSearcher(lexicon: Lexicon, speller: Speller) {
  const root = nodeOf(lexicon, lexicon.all());
  const start: Step[] = [{ stroke: { letter: '', slips: {} }, guesses: [{ node: root, cost: 0 }] }];
  let trails: Step[][] = [];

  function follow(strokes: readonly Stroke[]): Step {
    let trail = start;
    for (const earlier of trails) {
      let shared = 1;
      while (shared < earlier.length && earlier[shared].stroke === strokes[shared - 1]) shared++;
      if (shared > trail.length) trail = shared === earlier.length ? earlier : earlier.slice(0, shared);
    }
    const others = trails.filter((earlier) => earlier !== trail);
    for (const stroke of strokes.slice(trail.length - 1))
      trail = [...trail, advance(lexicon, trail, stroke, speller)];
    trails = [trail, ...others].slice(0, TRAILS_KEPT);
    return trail[strokes.length];
  }

  /** With `whole`, the word has ended, so longer ones are mistakes too. */
  return (strokes: readonly Stroke[], whole = false): Span[] => {
    const spans: Span[] = [];
    function addWhole(node: Node, cost: number) {
      if (lexicon.keyAt(node.start) !== node.prefix) return;
      if (!node.children) grow(lexicon, node);
      spans.push({ prefix: node.prefix, start: node.start, end: node.wholeEnd, weight: Math.exp(-cost) });
    }
    for (const { node, cost } of root.start < root.end ? follow(strokes).guesses : []) {
      const unfinished = Math.max(
        0,
        Math.min((cost - COSTS.free) * COSTS.slope, COSTS.unfinished + COSTS.short / strokes.length ** 2),
      );
      if (whole) addWhole(node, cost);
      else if (unfinished > 0 && strokes.length > 1)
        addWhole(node, Math.max(0, cost - (strokes.length > 2 ? COSTS.bonus : 0)));
      if (whole)
        for (const child of node.children ?? grow(lexicon, node)) addWhole(child, cost + child.missing);
      else
        spans.push({
          prefix: node.prefix,
          start: node.start,
          end: node.end,
          weight: Math.exp(-cost - unfinished),
        });
    }
    // A word that is in two spans is scored by the first.
    return spans.sort((a, b) => b.weight - a.weight);
  };
}

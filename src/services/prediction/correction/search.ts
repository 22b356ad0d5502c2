import type { Lexicon, Span } from '../ranking/lexicon';
import { COSTS, type TypedLetter } from './costs';
import { VOWELS } from './sounds';
import type { Speller } from './speller';
import { childOf, childrenOf, descend, nodeOf, type Node } from './tree';

/** By the number of typed letters. A word that needs more mending than this has nothing to do with them. */
const MOST_COST = [0, 7, 10, 13, 16, 17];
/** In nats: how much worse than the best a guess may be. */
const BEAM_WIDTH = 9;
const FOUND_BETWEEN_SORTS = 12;
/** In nats. With less than this left to spend, a guess goes on only by the keys under the finger. */
const LITTLE_ROOM = 3;
const LONGEST_SOUND = 4;
/** Enough for the word under way, joined to the one before or cut into two words that ran together. */
const TRAILS_KEPT = 6;

/** A beginning of words that the typed letters may have meant. */
interface Guess {
  node: Node;
  cost: number;
  /** The part of the cost that is the hand's usual scatter, which says nothing against a longer word. */
  scatter: number;
  /** The cost and the node's rarity together. */
  total: number;
}

interface Step {
  typedLetter: TypedLetter;
  /** Best first. */
  guesses: Guess[];
  /** The words that they begin. The chips and the row both ask. */
  begun?: Span[];
}

function extraCost({ letter }: TypedLetter, previous: TypedLetter, isVowel: boolean): number {
  // Words are filed without these.
  if (letter === "'" || letter === '"') return 0;
  if (letter === previous.letter) return COSTS.extraDouble;
  if (previous.letter === '') return COSTS.extraLetter + COSTS.atFirstLetter;
  if (isVowel) return letter === 'e' ? COSTS.extraE : COSTS.extraVowel;
  return letter in previous.missCosts ? COSTS.extraNeighbour : COSTS.extraLetter;
}

/** One step of a beam search down the tree of words. */
function advance(
  lexicon: Lexicon,
  trail: readonly Step[],
  typedLetter: TypedLetter,
  speller: Speller,
  beam: number,
): Step {
  const { letter, missCosts } = typedLetter;
  const last = trail[trail.length - 1];
  const vowels = VOWELS.find((group) => group.includes(letter)) ?? '';
  const { vowelForVowel, otherLetter, atFirstLetter, keyBeside } = COSTS;
  const mostCost = MOST_COST[Math.min(trail.length, MOST_COST.length - 1)];
  const found = new Map<Node, Guess>();
  /** What a guess's total must stay under. The letters as they stand are kept whatever theirs. */
  let limit = Infinity;
  /** The total with which each node was first found. */
  const totals: number[] = [];

  function keep(node: Node | undefined, cost: number, scatter: number) {
    if (!node || cost > mostCost) return;
    const total = cost + node.rarity;
    if (cost > 0 && total > limit) return;
    const earlier = found.get(node);
    if (earlier && cost >= earlier.cost) return;
    found.set(node, { node, cost, scatter, total });
    if (total + BEAM_WIDTH < limit) limit = total + BEAM_WIDTH;
    // Once the beam is full, nothing worse than its last guess can stay in it.
    if (!earlier && totals.push(total) >= beam && (totals.length - beam) % FOUND_BETWEEN_SORTS === 0)
      limit = Math.min(limit, new Float64Array(totals).sort()[beam - 1]);
  }

  const underFinger = Object.keys(missCosts).filter(
    (meant) => meant !== letter && missCosts[meant]! < LITTLE_ROOM,
  );
  /** Those of the last step, then those that leave out one more letter, and so on. */
  const starts = [...last.guesses];

  /** Takes the typed letter for each next letter, and leaves each out. */
  function spread({ node, cost, scatter, total }: Guess) {
    const allowed = mostCost - cost;
    if (allowed < LITTLE_ROOM) {
      keep(childOf(lexicon, node, letter), cost, scatter);
      for (let index = 0; index < underFinger.length; index++) {
        const missCost = missCosts[underFinger[index]]!;
        if (missCost <= allowed && total + missCost <= limit)
          keep(childOf(lexicon, node, underFinger[index]), cost + missCost, scatter + missCost);
      }
      return;
    }
    const children = childrenOf(lexicon, node);
    const surcharge = node.prefix === '' ? atFirstLetter : 0;
    for (let index = 0; index < children.length; index++) {
      const child = children[index];
      let room = limit - cost - child.rarity;
      if (room < 0) break;
      if (room > allowed) room = allowed;
      const meant = child.letter;
      const missCost = meant === letter ? 0 : (missCosts[meant] ?? Infinity);
      const alike = room >= vowelForVowel && vowels !== '' && vowels.includes(meant);
      const misspelt = surcharge + (alike ? vowelForVowel : otherLetter);
      if (missCost < misspelt && missCost <= room)
        keep(child, cost + missCost, missCost < keyBeside ? scatter + missCost : scatter);
      else if (misspelt <= room) keep(child, cost + misspelt, scatter);
      const skipped = cost + child.missing;
      if (child.missing <= room)
        starts.push({ node: child, cost: skipped, scatter, total: skipped + child.rarity });
    }
  }

  /** The latest so many typed letters stand for any of these spellings. */
  function trySpellings(length: number, spellings: readonly string[], added: number) {
    for (const { node, cost, scatter, total } of trail[trail.length - length].guesses) {
      if (total + added > limit) break;
      for (const spelling of spellings) keep(descend(lexicon, node, spelling), cost + added, scatter);
    }
  }

  const extra = extraCost(typedLetter, last.typedLetter, vowels !== '');
  // The likeliest go first, which lowers the limit for the rest.
  for (const { node, cost, scatter, total } of last.guesses) {
    if (total > limit && cost > 0) continue;
    keep(childOf(lexicon, node, letter), cost, scatter);
    keep(node, cost + extra, scatter);
  }
  for (let index = 0; index < starts.length; index++) if (starts[index].total < limit) spread(starts[index]);
  if (trail.length > 1) trySpellings(2, [letter + last.typedLetter.letter], COSTS.swapped);
  for (let length = 1, typed = letter; length <= Math.min(LONGEST_SOUND, trail.length); length++) {
    const spellings = speller.soundAlikes.get(typed);
    if (spellings)
      trySpellings(length, spellings, length === trail.length ? COSTS.firstSoundAlike : COSTS.soundAlike);
    typed = trail[trail.length - length].typedLetter.letter + typed;
  }

  const guesses = [...found.values()]
    .sort((a, b) => a.total - b.total)
    .filter(({ cost }, place) => place < beam || cost === 0);
  return { typedLetter, guesses };
}

/** The words that the guesses begin. With `whole`, the word has ended, so a longer one is a mistake too. */
function spansOf(lexicon: Lexicon, guesses: readonly Guess[], typed: number, whole: boolean): Span[] {
  const spans: Span[] = [];
  const add = ({ prefix, start }: Node, end: number, cost: number) =>
    start < end && spans.push({ prefix, start, end, weight: Math.exp(-cost) });
  const unfinished = COSTS.unfinished + COSTS.barelyBegun / typed ** 2;
  for (const { node, cost, scatter } of guesses) {
    if (whole) {
      add(node, node.wholeEnd, cost);
      for (const child of childrenOf(lexicon, node)) add(child, child.wholeEnd, cost + child.missing);
    } else if (cost === scatter) add(node, node.end, cost);
    else {
      if (typed > 1) add(node, node.wholeEnd, typed > 2 ? cost - COSTS.finished : cost);
      add(node, node.end, cost + unfinished);
    }
  }
  // A word that is in two spans is scored by the first.
  return spans.sort((a, b) => b.weight - a.weight);
}

/**
 * Finds the words that some typed letters may have been meant for, weighted by how well each explains them. A search
 * follows `beam` guesses. The latest are kept, so that a key costs one step however long the word is.
 */
export function createSearcher(lexicon: Lexicon, speller: Speller) {
  const root = nodeOf(lexicon, lexicon.all());
  const first: Step = {
    typedLetter: { letter: '', missCosts: {} },
    guesses: [{ node: root, cost: 0, scatter: 0, total: 0 }],
  };
  const trailsByBeam = new Map<number, Step[][]>();

  return (typedLetters: readonly TypedLetter[], beam: number, whole = false): Span[] => {
    const trails = trailsByBeam.get(beam) ?? [];
    let trail = [first];
    for (const earlier of trails) {
      let shared = 1;
      while (shared < earlier.length && earlier[shared].typedLetter === typedLetters[shared - 1]) shared++;
      if (shared > trail.length) trail = shared === earlier.length ? earlier : earlier.slice(0, shared);
    }
    trailsByBeam.set(beam, [trail, ...trails.filter((earlier) => earlier !== trail)].slice(0, TRAILS_KEPT));
    for (const typedLetter of typedLetters.slice(trail.length - 1))
      trail.push(advance(lexicon, trail, typedLetter, speller, beam));
    const step = trail[typedLetters.length];
    if (whole) return spansOf(lexicon, step.guesses, typedLetters.length, true);
    return (step.begun ??= spansOf(lexicon, step.guesses, typedLetters.length, false));
  };
}

/** How unlikely each mistake is, in nats: a word that needs it is less likely by e to this power. */
export const COSTS = {
  pressedLate: 3,
  keyBeside: 4.2,
  keyAboveOrBelow: 5.2,
  vowelForVowel: 3.8,
  soundAlike: 3.2,
  firstSoundAlike: 3.8,
  otherLetter: 6.5,
  swapped: 3.6,

  missingDouble: 1.8,
  missingVowel: 2.6,
  missingLetter: 3.3,
  missingSpace: 3.5,

  extraDouble: 3,
  extraE: 3.5,
  extraVowel: 4.8,
  extraNeighbour: 5,
  extraLetter: 5.6,

  /** Added to a mistake of spelling at the start of a word, where few are made. */
  atFirstLetter: 1.8,
  /** Added when a word needs both mending and finishing, and more while only a letter or two are typed. */
  unfinished: 3.5,
  barelyBegun: 4,
  /** Taken off for a whole word of three letters or more, since what is typed is by then often all of it. */
  finished: 1,
} as const;

/** By letter, the cost of having meant it. */
export type MissCosts = Readonly<Partial<Record<string, number>>>;

/** One typed letter, folded, and the other keys that it may have been aimed at. */
export interface TypedLetter {
  letter: string;
  missCosts: MissCosts;
}

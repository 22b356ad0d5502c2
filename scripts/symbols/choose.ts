import type { SymbolGroup } from '@/services/symbols/packs';

import { readPackageFile } from './packageFile';
import { COMPOUNDS, WORDS } from './words';

interface OpenMoji {
  emoji: string;
  hexcode: string;
  group: string;
  subgroups: string;
  annotation: string;
  openmoji_tags: string;
  skintone: string;
}

const ALL: OpenMoji[] = JSON.parse(readPackageFile('openmoji/data/openmoji.json'));
export const OPENMOJI = new Map(ALL.map((symbol) => [symbol.hexcode, symbol]));

const GROUPS: Record<string, SymbolGroup | undefined> = {
  'smileys-emotion': 'faces',
  'people-body': 'people',
  'food-drink': 'food',
  objects: 'things',
  'travel-places': 'places',
  activities: 'activities',
  'animals-nature': 'nature',
  symbols: 'signs',
};

/** Where someone making a phrase would look. Null leaves the subgroup out. */
const SUBGROUPS: Record<string, SymbolGroup | null | undefined> = {
  medical: 'care',
  'body-parts': 'care',
  'face-unwell': 'care',
  'person-resting': 'care',
  household: 'care',
  'person-sport': 'activities',
  'musical-instrument': 'activities',
  'sky-weather': 'nature',
  time: 'things',
  'cat-face': null,
  'face-costume': null,
  'person-fantasy': null,
  zodiac: null,
};

const CARE = /wheelchair|white cane|hospital|ambulance|health worker|guide dog|service dog|^glasses/;

/** The man and the woman of each pose and job, which a neutral figure stands for, and Japanese shop signs. */
const REPEATS = /200D-264[02]|200D-27A1|^1F46[89]-200D|^1F2|^329/;

/** OpenMoji's own drawings of care. Unicode has no words for them, so each borrows those of these emoji. */
// prettier-ignore
export const BORROWED: Record<string, string | undefined> = {
  E31D: '🤕', E31C: '👁🤕', E31E: '👂🤕', E320: '🦵🤕', E321: '🧍🤕', E322: '🦴🤕', E31F: '🦵🩹',
  E300: '👩🩺', E301: '👨🩺', E302: '👩🏥', E303: '👨🏥', E305: '💊', E307: '💊', E30C: '💧💉',
  E30F: '♨', E31A: '🛏', E31B: '🩹', E324: '🌡', E326: '🩼', E327: '🦽', E309: '⛑', E308: '🫀',
  E0B2: '🧼👐', E0B4: '🧤', E097: '🔌🔋', E141: '🪑',
};

function groupOf({ hexcode, group, subgroups, annotation, skintone }: OpenMoji): SymbolGroup | null {
  if (BORROWED[hexcode]) return 'care';
  if (!GROUPS[group] || skintone || REPEATS.test(hexcode)) return null;
  if (CARE.test(annotation)) return 'care';
  return SUBGROUPS[subgroups] === undefined ? GROUPS[group] : SUBGROUPS[subgroups];
}

/** Core and care words lead their group. */
export const membersOf = (group: SymbolGroup) => [
  ...new Set([
    ...[...WORDS.values()].filter((word) => word.group === group).map(({ symbol }) => symbol),
    ...(group === 'care' ? COMPOUNDS.keys() : []),
    ...ALL.filter((symbol) => groupOf(symbol) === group).map(({ hexcode }) => hexcode),
  ]),
];

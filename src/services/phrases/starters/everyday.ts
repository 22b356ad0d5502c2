import type { en } from '@/i18n/en';
import { TILE_COLORS } from '@/theme/tokens';

import { colorAt } from '../board';
import { tilesOf, type StarterSet } from './types';

type Key = keyof typeof en.phrases.starter;

const { blue, green, orange, pink, purple, yellow } = TILE_COLORS;

const set = (name: Key, icon: string, color: string, phrases: Partial<Record<Key, string>>): StarterSet => ({
  name: `phrases.starter.${name}`,
  icon,
  color,
  tiles: tilesOf(phrases as Record<Key, string>, (key) => `phrases.starter.${key}`).map((tile, index) => ({
    ...tile,
    color: colorAt(index),
  })),
});

// prettier-ignore
export const EMERGENCIES = set('emergencies', '1F6A8', pink, {
  help: '1F198', ambulance: '1F691', breathe: '1FAC1', choking: 'F193',
  chest: 'F166', fallen: 'F1AB', nurse: 'E302', family: '1F4DE',
});

// prettier-ignore
export const EVERYDAY_SETS = [
  set('greetings', '1F44B', yellow, {
    hello: '1F44B', goodMorning: '1F31E', howAreYou: '1F642', goodToSeeYou: '1F917',
    thankYou: 'F114', seeYouSoon: '1F4C6', goodbye: 'F116', goodNight: '1F319',
  }),
  set('care', '1FA7A', green, {
    toilet: '1F6BD', pain: 'F170', position: 'F1A3', medicine: '1F48A',
    cold: '1F976', hot: '1F975', itch: 'F177', lieDown: 'F1A8',
  }),
  set('food', '1F37D', orange, {
    tea: '2615', water: 'F157', hungry: 'F14A', smallerBites: '1F944',
    straw: 'F1AD', more: '1F90F', enough: '270B', delicious: '1F60B',
  }),
  set('feelings', '1F60A', blue, {
    good: '1F60A', love: '2764', tired: '1F971', sad: '1F622',
    worried: '1F61F', frustrating: '1F624', funny: '1F602', quiet: '1F92B',
  }),
  set('conversation', '1F4AC', purple, {
    yes: '1F44D', no: '1F44E', dontKnow: '1F937', giveMeTime: '23F3',
    repeat: 'F135', notMeant: '1F645', understand: '1F442', yesOrNo: '2753',
  }),
];

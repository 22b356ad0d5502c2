import type { en } from '@/i18n/en';
import { TILE_COLORS } from '@/theme/tokens';

import { tilesOf, type StarterSet, type StarterTile } from './types';

type Word = keyof typeof en.starters.sentenceWords;
type Name = keyof typeof en.starters.categoryNames;

/** The modified Fitzgerald key, by which therapists colour a board. */
const {
  yellow: PERSON,
  green: VERB,
  blue: DESCRIBING,
  pink: LITTLE,
  purple: QUESTION,
  orange: NOUN,
} = TILE_COLORS;

const topic = <Key extends Word>(
  name: Name,
  icon: string,
  color: string,
  words: Record<Key, string>,
): StarterSet => ({
  name: `starters.categoryNames.${name}`,
  icon,
  color,
  addsToMessage: true,
  columns: Object.keys(words).length > 12 ? 4 : 3,
  tiles: tilesOf<Word>(words as Record<Word, string>, (key) => `starters.sentenceWords.${key}`),
});

// prettier-ignore
const TOPICS = {
  drinks: topic('drinks', '1F9C3', NOUN, {
    water: 'F157', juice: '1F9C3', milk: '1F95B',
    tea: '1FAD6', coffee: '2615', iceCubes: '1F9CA',
    beer: '1F37A', wine: '1F377', drinkingStraw: 'F1AD',
  }),
  food: topic('thingsToEat', '1F96A', NOUN, {
    bread: '1F35E', sandwich: '1F96A', soup: '1F372', pizza: '1F355',
    rice: '1F35A', pasta: '1F35D', vegetables: 'F15D', fruit: 'F158',
    meat: '1F356', fishAsFood: '1F41F', egg: '1F95A', cheese: '1F9C0',
    biscuit: '1F36A', cake: '1F370', chocolate: '1F36B', iceCream: '1F368',
  }),
  people: topic('people', '1F46A', PERSON, {
    mum: 'F108', dad: 'F109', sister: 'F10A', brother: 'F10B',
    wife: 'F10C', husband: 'F10D', daughter: 'F117', son: 'F118',
    grandma: '1F475', grandpa: '1F474', family: '1F46A', friend: 'F119',
    carer: 'F10E', nurse: 'E302', doctor: 'E301', teacher: '1F9D1-200D-1F3EB',
  }),
  places: topic('places', '1F3E0', NOUN, {
    homePlace: '1F3E0', toilet: '1F6BD', bed: '1F6CF', showerNoun: '1F6BF',
    outside: 'F15E', car: '1F697', parkNoun: '1F333', shopNoun: '1F6D2',
    cafe: '2615', school: '1F3EB', workPlace: '1F4BC', hospital: '1F3E5',
  }),
  things: topic('things', '1F4F1', NOUN, {
    phoneNoun: '1F4F1', television: '1F4FA', music: '1F3B5', bookNoun: '1F4D5',
    eyeglasses: '1F453', clothes: '1F455', blanket: 'F159', pillow: 'F15A',
    wheelchair: 'F1AC', medicine: '1F48A', toothbrush: '1FAA5', charger: '1F50C',
    lightLamp: '1F4A1', door: '1F6AA', window: '1FA9F', money: '1F4B0',
  }),
  actions: topic('actions', '1F3C3', VERB, {
    toEat: 'F12D', toDrink: 'F12E', toSleep: '1F634', toWash: 'E0B2',
    toLook: '1F440', toListen: 'F12A', toTalk: 'F133', toPhone: '1F4DE',
    toHave: 'F126', toGet: 'F127', toGive: 'F128', toPut: 'F129',
    toCome: 'F123', toSit: 'F12F', toStand: 'F134', toTurn: 'F130',
    toOpen: 'F131', toClose: 'F132', toThink: '1F914', toKnow: 'F12B',
    toPlay: '1F3B2', toRead: '1F4D6', toWrite: '270D', toWait: '23F3',
  }),
  feelings: topic('howIFeel', 'F12C', DESCRIBING, {
    happy: '1F60A', sad: '1F622', angry: '1F620',
    scared: '1F628', worried: '1F61F', bored: '1F611',
    tired: '1F971', hungry: 'F14A', thirsty: 'F14B',
    sickNauseous: '1F922', comfortable: '1F60C', uncomfortable: '1F623',
  }),
  describing: topic('describingWords', 'F147', DESCRIBING, {
    big: 'F147', small: 'F148', hotTemperature: '1F975', coldTemperature: '1F976',
    fast: '1F407', slow: '1F422', loud: '1F50A', quiet: '1F92B',
    wet: '1F4A6', dry: 'F149', all: 'F144', some: 'F145',
    same: 'F143', less: 'F141',
  }),
  little: topic('littleWords', 'F14D', LITTLE, {
    isVerb: '1F7F0', toAPlace: 'F15F', with: 'F151', and: '2795',
    inside: 'F14D', outOf: 'F14E', onTopOf: 'F14F', under: 'F150',
    up: '2B06', down: '2B07', there: 'F14C', please: '1F64F',
    yesterday: 'F156', today: 'F154', tomorrow: 'F155', later: 'F153',
  }),
};

const kind =
  (color: string) =>
  (key: Word, symbol: string, opens?: StarterSet): StarterTile => ({
    text: `starters.sentenceWords.${key}`,
    symbol,
    color,
    opens,
  });
const [person, verb, describing, little, question] = [PERSON, VERB, DESCRIBING, LITTLE, QUESTION].map(kind);

const link = (opens: StarterSet, text = opens.name): StarterTile => ({
  text,
  symbol: opens.icon,
  color: opens.color,
  opens,
  opensOnly: true,
});

/** A sentence reads across the columns. Five are the most that a small phone shows at once. */
// prettier-ignore
export const CORE_WORDS: StarterSet = {
  name: 'starters.categoryNames.coreWords', icon: 'F120', color: PERSON, addsToMessage: true, columns: 5,
  tiles: [
    person('iPronoun', 'F100'), verb('wantAfterI', 'F120'), describing('more', 'F140'),
    little('not', '1F6AB'), link(TOPICS.drinks),

    person('youSingular', 'F11A'), verb('goAfterI', 'F122'), describing('finishedAllDone', '1F3C1'),
    little('stopCommand', 'F124'), link(TOPICS.food, 'phrases.starter.food'),

    person('itPronoun', 'F105'), verb('likeAfterI', '1F44D'), describing('different', 'F142'),
    question('what', '2753'), link(TOPICS.places),

    person('thatOne', 'F106'), verb('helpVerb', 'F125'), describing('again', 'F135'),
    question('where', 'F110'), link(TOPICS.things),

    person('myPossessive', 'F107'), verb('needAfterI', 'F121'), describing('good', 'F146'),
    question('who', 'F10F'), link(TOPICS.people),

    person('he', 'F101'), verb('doAfterI', '1F528'), describing('bad', 'F15C'),
    question('when', 'F111'), link(TOPICS.actions),

    person('she', 'F102'), verb('feelAfterI', 'F12C', TOPICS.feelings), describing('here', 'F15B'),
    question('why', 'F112'), link(TOPICS.describing),

    person('we', 'F103'), verb('canAfterI', '1F4AA'), describing('now', 'F152'),
    question('how', 'F113'), link(TOPICS.little),
  ],
};

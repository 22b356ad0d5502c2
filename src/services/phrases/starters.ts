import type { TFunction } from 'i18next';

import type { RecordChange } from '@/services/library';
import type { LanguageTag } from '@/types/enums';

import { categoriesOf, colorAt, type Section } from './board';
import { ordersIn } from './edits';
import { ordersAfter } from './order';

/** Model-written. Each set and each phrase is the name of its string, with its symbol. */
// prettier-ignore
export const STARTER_SETS = [
  { name: 'greetings', icon: '1F44B', phrases: [
    ['hello', '1F44B'], ['goodMorning', '1F31E'], ['howAreYou', '1F642'], ['goodToSeeYou', '1F917'],
    ['thankYou', '1F64F'], ['seeYouSoon', '1F4C6'], ['goodbye', '1F6AA'], ['goodNight', '1F319'],
  ] },
  { name: 'care', icon: '1FA7A', phrases: [
    ['toilet', '1F6BD'], ['pain', '1F915'], ['position', 'E141'], ['medicine', '1F48A'],
    ['cold', '1F976'], ['hot', '1F975'], ['itch', '1F616'], ['lieDown', '1F6CC'],
  ] },
  { name: 'food', icon: '1F37D', phrases: [
    ['tea', '2615'], ['water', '1F4A7'], ['hungry', '1F372'], ['smallerBites', '1F944'],
    ['straw', '1F964'], ['more', '1F90F'], ['enough', '270B'], ['delicious', '1F60B'],
  ] },
  { name: 'feelings', icon: '1F60A', phrases: [
    ['good', '1F60A'], ['love', '2764'], ['tired', '1F971'], ['sad', '1F622'],
    ['worried', '1F61F'], ['frustrating', '1F624'], ['funny', '1F602'], ['quiet', '1F92B'],
  ] },
  { name: 'conversation', icon: '1F4AC', phrases: [
    ['yes', '1F44D'], ['no', '1F44E'], ['dontKnow', '1F937'], ['giveMeTime', '23F3'],
    ['repeat', '1F501'], ['notMeant', '1F645'], ['understand', '1F442'], ['yesOrNo', '2753'],
  ] },
  { name: 'emergencies', icon: '1F6A8', phrases: [
    ['help', '1F198'], ['ambulance', '1F691'], ['breathe', '1FAC1'], ['choking', '1F630'],
    ['chest', '1FAC0'], ['fallen', '26A0'], ['nurse', 'E302'], ['family', '1F4DE'],
  ] },
] as const;

export type StarterSet = (typeof STARTER_SETS)[number];

interface Wording {
  lang: LanguageTag;
  /** The strings of that language, which need not be the interface's. */
  t: TFunction;
  uuid(): string;
}

/** A set that is on the board already only gets back the phrases that it lacks. */
export function addingStarters(
  board: readonly Section[],
  sets: readonly StarterSet[],
  { lang, t, uuid }: Wording,
): RecordChange[] {
  const categories = categoriesOf(board);
  return sets.flatMap(({ name: key, icon, phrases }, place): RecordChange[] => {
    const name = t(`phrases.starter.${key}`);
    const existing = board.find(({ category }) => category?.name === name);
    const categoryId = existing?.id ?? uuid();
    const orderAt = ordersIn(board, categoryId);
    const missing = phrases
      .map(([key, symbol], index) => ({
        categoryId,
        text: t(`phrases.starter.${key}`),
        lang,
        symbol,
        color: colorAt(index),
        order: orderAt(index),
      }))
      .filter(({ text }) => !existing?.phrases.some((phrase) => phrase.text === text))
      .map((fields): RecordChange => ({ kind: 'phrase', id: uuid(), fields }));
    if (existing) return missing;
    const fields = {
      name,
      icon,
      color: colorAt(categories.length + place),
      order: ordersAfter(categories)(place),
    };
    return [{ kind: 'category', id: categoryId, fields }, ...missing];
  });
}

import { TILE_COLORS } from '@/theme/tokens';

import { tilesOf, type StarterSet } from './types';

const { blue, green, orange, pink, purple, yellow } = TILE_COLORS;

// prettier-ignore
const BODY: StarterSet = {
  name: 'starters.categoryNames.body', icon: 'F134', color: orange, addsToMessage: true, columns: 4,
  tiles: [
    { text: 'starters.bodyParts.leftSide', symbol: '2B05', color: blue },
    { text: 'starters.bodyParts.rightSide', symbol: '27A1', color: blue },
    null, null,
    ...tilesOf({
      head: 'F160', eye: '1F441', ear: '1F442', nose: '1F443',
      mouth: '1F444', tooth: '1F9B7', throat: 'F161', neck: 'F162',
      shoulder: 'F163', arm: 'F164', elbow: 'F165', hand: '270B',
      chest: 'F166', stomach: 'F167', back: 'F168', buttocks: 'F169',
      hip: 'F16A', leg: '1F9B5', knee: 'F16B', foot: '1F9B6',
    }, (key) => `starters.bodyParts.${key}`),
  ],
};

// prettier-ignore
const KIND_OF_PAIN: StarterSet = {
  name: 'starters.categoryNames.kindOfPain', icon: 'F171', color: blue, addsToMessage: true, columns: 3,
  tiles: tilesOf({
    sharp: 'F171', dull: 'F172', burning: '1F525',
    throbbing: 'F173', cramping: 'F174', tingling: 'F175',
    pressing: 'F176', constant: 'F178', intermittent: 'F179',
  }, (key) => `starters.kindOfPain.${key}`),
};

const painLevel = (level: number, color: string) => ({
  text: level,
  symbol: `F18${level.toString(16).toUpperCase()}`,
  color,
});

/** A row each for none, mild, moderate, severe and the worst. */
// prettier-ignore
const PAIN_SCALE: StarterSet = {
  name: 'starters.categoryNames.painScale', icon: 'F187', color: yellow, addsToMessage: true, columns: 3,
  tiles: [
    painLevel(0, green), null, null,
    ...[1, 2, 3].map((level) => painLevel(level, yellow)),
    ...[4, 5, 6].map((level) => painLevel(level, orange)),
    ...[7, 8, 9, 10].map((level) => painLevel(level, pink)),
  ],
};

// prettier-ignore
export const CARE_SETS: readonly StarterSet[] = [
  { name: 'starters.categoryNames.pain', icon: 'F170', color: pink, columns: 3, tiles: [
    { text: 'phrases.starter.pain', symbol: 'F170' },
    ...tilesOf({ stop: 'F124', relief: '1F48A' }, (key) => `starters.pain.${key}`),
    { text: 'starters.pain.leadInToUninflectedBodyPart', symbol: 'F163', color: orange, opens: BODY },
    { text: 'starters.pain.leadInToKindOfPain', symbol: 'F171', color: blue, opens: KIND_OF_PAIN },
    { text: 'starters.pain.leadInToNumber', symbol: 'F187', color: yellow, opens: PAIN_SCALE },
    ...tilesOf({ worse: 'F17A', better: 'F17B', isNew: '2757', whenMoving: 'F122' }, (key) => `starters.pain.${key}`),
    ...tilesOf({ position: 'F1A3', nurse: 'E302' }, (key) => `phrases.starter.${key}`),
  ] },
  { name: 'starters.categoryNames.breathing', icon: '1FAC1', color: blue, columns: 3, tiles: [
    { text: 'phrases.starter.breathe', symbol: '1FAC1', color: pink },
    ...tilesOf({
      short: 'F191', ventilator: 'F19A', cough: 'F192', checkTubing: 'F1A5',
      chestTight: 'F166', window: '1FA9F', stay: 'F119', easier: 'F190',
    }, (key) => `starters.breathing.${key}`),
  ] },
  { name: 'starters.categoryNames.saliva', icon: 'F197', color: green, columns: 3, tiles: tilesOf({
    suction: 'F197', stopSuction: 'F124', wipe: 'F198', phlegm: 'F196', tooMuch: 'F195',
    swallow: 'F194', dry: 'F149', lips: '1F444', teeth: '1FAA5',
  }, (key) => `starters.saliva.${key}`) },
  { name: 'starters.categoryNames.ventilatorMask', icon: 'F199', color: purple, columns: 3, tiles: tilesOf({
    takeOff: 'F1A6', putOn: 'F199', leaking: 'F19C', tight: 'F19D', loose: 'F19E',
    rubbing: '1F443', tooLittleAir: 'F191', tooMuchAir: '1F4A8', fine: '1F44D',
  }, (key) => `starters.ventilatorMask.${key}`) },
  { name: 'starters.categoryNames.positioning', icon: 'F1A3', color: orange, tiles: tilesOf({
    sitUp: 'F1A3', layDown: 'F1A8', ontoLeft: '21A9', ontoRight: '21AA', further: '1F90F', comfortable: '1F60C',
    ontoBack: '1F6CC', upTheBed: 'F1A9', head: 'F160', pillow: 'F15A', arms: 'F164', legs: 'F1A7',
    slipping: 'F1AA', wheelchair: 'F1AC', hoist: 'F1A2',
  }, (key) => `starters.positioning.${key}`) },
  { name: 'starters.categoryNames.hospital', icon: '1F3E5', color: blue, tiles: tilesOf({
    device: '1F4F1', talkToMe: 'F133', consent: '2714', refuse: '274C', callBell: '1F514', bedpan: 'F1A4',
    doctor: 'E301', happening: '2753', medicineFor: '1F48A', results: '1F4CB', someoneWithMe: 'F119', home: '1F3E0',
  }, (key) => `starters.hospital.${key}`) },
];

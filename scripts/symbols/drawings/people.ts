// prettier-ignore
import {
  arrow, at, BLUE, box, BROWN, disc, emoji, GOLD, GREEN, GREY, heart, line, pawn, PINK, PURPLE,
  questionMark, RED, shape, SKIN, torso, tube, WHITE, figure, type Drawings,
} from './parts';

const wearing = (color: string, hexcode: string) => emoji(hexcode).replace(/#92d3f5/gi, color);
const [MAN, BOY] = ['1F468', '1F466'].map((hexcode) => wearing(GREEN, hexcode));
const [WOMAN, GIRL] = ['1F469', '1F467'].map((hexcode) => wearing(PURPLE, hexcode));

/** Someone who is there only to show how the other is related. */
const faded = (svg: string) => svg.replace(/fill="#[0-9a-f]{6}"/gi, `fill="${WHITE}"`);

const parent = (who: string) => [at(30, 32, 1.15, who), at(55, 52, 0.55, faded(BOY))];
const child = (who: string) => [
  at(18, 23, 0.7, faded(WOMAN)),
  at(54, 23, 0.7, faded(MAN)),
  at(36, 46, 0.85, who),
];
const sibling = (who: string) => [at(18, 44, 0.75, faded(emoji('1F9D2'))), at(47, 38, 1, who)];
const RING = tube('M57 46a8 8 0 1 0 .01 0', GOLD, 2) + shape('M57 45L51 39L54 35H60L63 39Z', BLUE);
const spouse = (who: string) => [at(26, 38, 1.05, who), heart(58, 18, 0.3), RING];
const pointedAt = (who: string) => [at(46, 38, 1.1, who), arrow(4, 33, 24, 33)];
const asking = (svg: string) => [svg, questionMark(58, 32)];
const handOnChest = tube('M22 38L11 54L30 50', SKIN) + disc(33, 49, 4.5, SKIN);

// prettier-ignore
export const PEOPLE: Drawings = {
  /* I */ F100: [
    at(42, 36, 1.05, torso()), tube('M26 38L9 54L26 54', SKIN), tube('M28 51L41 46', SKIN, 2.5), disc(28, 54, 5.5, SKIN),
  ],
  /* he */ F101: pointedAt(MAN),
  /* she */ F102: pointedAt(WOMAN),
  /* we */ F103: [disc(36, 36, 32, WHITE), pawn(22, 31, GREEN), pawn(50, 31, PURPLE), pawn(36, 43, BLUE)],
  /* they */ F104: [pawn(36, 24, GREEN), pawn(58, 24, PURPLE), pawn(47, 46, PINK), arrow(4, 52, 30, 52)],
  /* it */ F105: [
    shape('M19 42L29 32H55V57L45 67H19Z', GOLD), line('M19 42H45L55 32M45 42V67'), arrow(38, 4, 38, 27),
  ],
  /* that */ F106: [at(22, 40, 0.7, emoji('1F449')), box(48, 27, 20, 20, RED)],
  /* my */ F107: [torso(), box(26, 38, 20, 20, RED), tube('M22 38L13 54L31 57M50 38L59 54L41 57', SKIN)],
  /* mum */ F108: parent(WOMAN),
  /* dad */ F109: parent(MAN),
  /* sister */ F10A: sibling(GIRL),
  /* brother */ F10B: sibling(BOY),
  /* wife */ F10C: spouse(WOMAN),
  /* husband */ F10D: spouse(MAN),
  /* carer */ F10E: [
    faded(figure(44, 22, 'M43 34V44', 'M44 47H57L62 60')), line('M31 33H36V48'), disc(44, 56, 11, GREY), disc(44, 56, 2, WHITE),
    figure(19, 11, 'M17 23L15 39', 'M6 65L14 42L22 53V65', 'M18 25L23 33H30').replaceAll(BLUE, GREEN),
  ],
  /* who */ F10F: asking(at(25, 36, 1.65, pawn(36, 35, GREY))),
  /* where */ F110: asking(
    shape('M4 40L18 35L32 40L46 35V60L32 65L18 60L4 65Z', GREEN) + line('M18 35V60M32 40V65') +
    shape('M25 50C8 28 14 11 25 11S42 28 25 50Z', RED) + disc(25, 23, 4, WHITE),
  ),
  /* when */ F111: asking(disc(25, 37, 20, WHITE) + line('M25 24V37L34 42', '#000', 3) + line('M8 37h2M40 37h2M25 52v2')),
  /* why */ F112: [at(27, 42, 0.85, emoji('1F937')), questionMark(58, 23)],
  /* how */ F113: asking(at(25, 37, 0.85, emoji('2699'))),
  /* thank you */ F114: [at(32, 36, 1, torso() + handOnChest), heart(59, 22, 0.35)],
  /* sorry */ F115: [torso('m-3 1.5q3-2.5 6 0'), handOnChest, line('M36 39a10 10 0 0 1 0 20m4-5l-4 5l6 2', RED, 2.5)],
  /* goodbye */ F116: [
    box(44, 8, 24, 58, BROWN), disc(49, 39, 1.5, GOLD),
    figure(29, 17, 'M29 29V42', 'M21 65L29 45L37 65', 'M26 29L16 25L13 14M32 30L39 40'), line('M7 9Q4 14 7 20M16 6Q19 7 20 10'),
  ],
  /* daughter */ F117: child(GIRL),
  /* son */ F118: child(BOY),
  /* friend */ F119: [
    figure(19, 14, 'M19 26V40', 'M14 65L19 43L24 65', 'M15 27L8 41M23 27L35 41'),
    figure(53, 14, 'M53 26V40', 'M48 65L53 43L58 65', 'M57 27L64 41M49 27L37 41').replaceAll(BLUE, GREEN),
  ],
  /* you */ F11A: [
    faded(at(16, 41, 0.8, torso()) + tube('M24 43H33', SKIN, 4) + tube('M35 41H42', SKIN, 1.5) + disc(34, 43, 4, SKIN)),
    at(58, 41, 0.8, torso().replaceAll(BLUE, GREEN)), arrow(58, 2, 58, 14),
  ],
};

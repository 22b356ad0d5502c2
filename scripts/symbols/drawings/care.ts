// prettier-ignore
import {
  arrow, at, BLUE, bolt, box, BROWN, DEEP_BLUE, DEEP_GREEN, DEEP_RED, disc, drop, figure, GLASS, GREEN, GREY, line, PROFILE,
  PURPLE, RED, shape, SKIN, torso, tube, WHITE, type Drawings,
} from './parts';

const OPEN_MOUTH = PROFILE + shape('M48 37L41 40L48 43Z', DEEP_RED);
const hose = (d: string) =>
  tube(d, WHITE, 4) + line(d, GREY, 4).replace('stroke-linecap="round"', 'stroke-dasharray="1.5 2"');
const CUP = hose('M56 38Q65 39 64 50V67') + shape('M47 22Q58 27 58 38Q58 46 44 48Q39 36 47 22Z', BLUE);
const masked = (strap = DEEP_BLUE) => PROFILE + tube('M48 21L46 16L17 15M43 42L16 37', strap, 1.5) + CUP;
const air = (d: string) => line(d, DEEP_BLUE, 2.5);

const BED = tube('M5 42V66M67 50V66M5 59H67', BROWN, 2);
const FLAT_BED = BED + box(7, 51, 58, 6, WHITE, 3);

// prettier-ignore
export const CARE: Drawings = {
  /* breathe */ F190: [at(30, 36, 1, PROFILE), air('M49 36H62a4 4 0 1 0-4-5M48 41H68M49 46H60a4 4 0 1 1-4 5')],
  /* short of breath */ F191: [OPEN_MOUTH, line('M36 22L43 19'), drop(60, 16), air('M54 37l3-1m5-2l3-1M55 42h3m5 0h4M54 47l3 1m5 2l3 1')],
  /* cough */ F192: [at(29, 36, 1, OPEN_MOUTH), shape('M45 40L55 33Q55 25 62 28Q70 28 67 36Q73 41 67 45Q69 54 61 52Q54 55 54 46Z', WHITE), line('M56 38l5-3M57 43l5 2')],
  /* choking */ F193: [
    torso('m-2 0a2 2 0 1 0 4 0a2 2 0 1 0-4 0').replaceAll(SKIN, PURPLE), tube('M21 40L12 54L32 33M51 40L60 54L40 33', SKIN),
    line('M18 12l-7-3M18 21l-8 2M54 12l7-3M54 21l8 2', DEEP_RED, 3),
  ],
  /* swallow */ F194: [at(40, 36, 1, PROFILE + tube('M45 40Q30 37 30 50', RED, 3) + arrow(30, 49, 30, 62))],
  /* saliva */ F195: [PROFILE, tube('M46 41Q53 42 53 48', BLUE, 2), drop(55, 55), drop(65, 62)],
  /* phlegm */ F196: [OPEN_MOUTH, shape('M28 49Q33 44 36 50Q39 56 33 58Q25 58 28 49Z', GREEN), drop(60, 44, GREEN)],
  /* suction */ F197: [
    at(26, 30, 0.85, OPEN_MOUTH), tube('M50 28Q62 22 61 42', WHITE, 2), tube('M35 34L50 28', GREY, 3),
    box(51, 45, 19, 23, WHITE, 3), box(51, 56, 19, 12, BLUE, 3), box(50, 41, 21, 5, DEEP_BLUE), arrow(46, 17, 64, 10, GREEN),
  ],
  /* wipe */ F198: [PROFILE, shape('M41 36L59 31L65 51L53 50L45 57Z', WHITE), tube('M64 64L59 48', SKIN, 6), disc(57, 44, 5.5, SKIN), line('M58 24h9m-3-3l3 3l-3 3')],
  /* mask */ F199: [masked()],
  /* ventilator */ F19A: [
    hose('M44 55Q64 57 62 38V26'), shape('M60 4Q70 14 69 24Q60 30 51 24Q50 14 60 4Z', BLUE), box(4, 28, 42, 37, GREY, 4), box(9, 33, 32, 18, WHITE),
    air('M12 46h3q3-16 6 0h5q3-16 6 0h6'), disc(14, 58, 2.5, GREEN), disc(24, 58, 2.5, WHITE), disc(34, 58, 2.5, RED),
  ],
  /* oxygen */ F19B: [
    tube('M38 12Q62 8 60 44', WHITE, 1.5), box(29, 8, 8, 10, GREY), line('M26 6H40', '#000', 3), shape('M18 68V30Q18 17 33 17T48 30V68Z', DEEP_GREEN),
    box(18, 34, 30, 22, WHITE), line('M29 39a5 6 0 1 0 .01 0M38 47q4-3 4 1l-4 5h5'),
  ],
  /* leak */ F19C: [masked(), air('M51 19Q51 12 56 6M55 22Q59 15 65 13M59 27Q64 23 69 24')],
  /* tight */ F19D: [masked(RED), bolt(60, 14, 0.36), line('M9 14l-5-3M8 21H3M10 38l-6 1M13 44l-5 4', DEEP_RED, 2.5)],
  /* loose */ F19E: [at(29, 36, 1, PROFILE), tube('M52 36Q26 50 8 22M50 52Q24 62 10 38', DEEP_BLUE, 1.5), at(44, 43, 0.8, CUP)],
  /* tracheostomy */ F19F: [PROFILE, box(22, 51, 16, 5, WHITE), hose('M46 54Q64 52 64 67'), box(37, 49, 4, 10, WHITE), box(41, 50, 8, 8, DEEP_BLUE)],
  /* feeding tube */ F1A0: [
    at(22, 36, 1, torso()), tube('M25 55Q58 72 58 36', WHITE, 1.5), disc(24, 54, 3.5, PURPLE), box(48, 6, 20, 30, WHITE, 4), box(48, 17, 20, 19, BROWN, 4),
  ],
  /* catheter */ F1A1: [
    tube('M40 25C40 2 14 24 8 6', WHITE, 1.5), box(37, 60, 6, 9, DEEP_BLUE), box(22, 24, 36, 38, WHITE, 6), box(22, 42, 36, 20, SKIN, 6), line('M27 31h6M27 37h4M27 48h6M27 54h4'),
  ],
  /* hoist */ F1A2: [
    tube('M10 62V16L42 6M6 62H56', GREY, 3), disc(10, 67, 2.5, WHITE), disc(52, 67, 2.5, WHITE),
    figure(34, 27, 'M36 38L41 46', 'M43 47L55 41L62 52'), line('M42 7V15M27 15H55M27 15L28 36M55 15L51 42'), shape('M28 35Q28 58 48 52L52 41Q40 50 28 35Z', GREEN),
  ],
  /* sit up */ F1A3: [BED, tube('M10 26L24 54H63', WHITE, 4), figure(21, 21, 'M25 33L31 44', 'M33 47H61'), arrow(40, 33, 52, 8, GREEN)],
  /* bedpan */ F1A4: [
    tube('M56 39L67 35', GREY, 4), shape('M5 34V44C5 60 59 60 59 44V34Z', GREY), shape('M5 34a27 13 0 1 0 54 0a27 13 0 1 0-54 0Z', WHITE),
    shape('M16 34C16 25 48 27 50 34C48 41 16 43 16 34Z', BLUE),
  ],
  /* tubing */ F1A5: [hose('M14 12H46C66 12 66 36 46 36H26C6 36 6 60 26 60H58'), box(5, 7, 11, 10, DEEP_BLUE), box(56, 55, 11, 10, DEEP_BLUE)],
  /* mask off */ F1A6: [at(25, 41, 0.85, PROFILE), at(45, 45, 0.75, CUP), arrow(42, 12, 68, 12)],
  /* legs up */ F1A7: [FLAT_BED, shape('M40 51L52 40H64V51Z', PURPLE), figure(14, 44, 'M25 45H34', 'M37 46L50 35H63'), arrow(54, 27, 54, 5, GREEN)],
  /* lie down */ F1A8: [FLAT_BED, figure(14, 44, 'M25 45H37', 'M40 47H62'), arrow(36, 8, 36, 33, GREEN)],
  /* up the bed */ F1A9: [FLAT_BED, box(7, 45, 12, 6, PURPLE, 3), figure(25, 44, 'M36 45H45', 'M48 47H64'), arrow(50, 25, 10, 25, GREEN)],
  /* slipping */ F1AA: [tube('M9 18V66M9 50H36V66', BROWN, 2.5), figure(18, 23, 'M24 33L36 42', 'M39 45L51 49L61 64'), arrow(42, 18, 64, 38)],
  /* wheelchair */ F1AC: [
    tube('M8 11H18V42H52L57 59H66M18 29H45V42', GREY, 2.5), tube('M22 17V38H50', DEEP_BLUE, 3), disc(54, 64, 4, WHITE),
    disc(27, 51, 17, GREY), disc(27, 51, 13, WHITE), line('M14 51H40M27 38V64M18 42L36 60M36 42L18 60', '#000', 1), disc(27, 51, 2.5, RED),
  ],
  /* straw */ F1AD: [at(32, 46, 0.8, GLASS), tube('M29 60L38 15L57 8', RED, 3)],
  /* fall */ F1AB: [line('M4 68H68'), figure(12, 44, 'M22 52L34 60', 'M60 44L48 48L37 61L64 60', 'M23 50L28 36M21 55L13 64'), line('M30 8Q14 14 11 30M42 12Q30 16 26 26', DEEP_RED, 2.5)],
};

// prettier-ignore
import {
  arrow, at, BLUE, box, BROWN, DEEP_BLUE, DEEP_RED, disc, dot, emoji, figure, GLASS, GOLD, GREEN, GREY, heart, line, mirrored,
  pawn, PROFILE, RED, shape, SKIN, torso, tube, turned, WHITE, type Drawings,
} from './parts';

const WALKING = figure(
  38,
  10,
  'M37 22L35 37',
  'M22 63L30 53L35 40L44 51L46 64',
  'M24 37L28 27L36 23L43 33L51 35',
);

/** Held out flat, with its palm at 36, 40. */
const HAND =
  shape('M12 36Q22 30 31 33H40Q45 36 40 39H33H46L59 32Q65 32 62 37L49 47Q44 50 36 49L12 47Z', SKIN) +
  box(4, 33, 9, 17, BLUE);
const CARTON = box(14, 40, 38, 26, GOLD);

// prettier-ignore
export const ACTIONS: Drawings = {
  /* want */ F120: [
    tube('M30 40L48 28', SKIN), at(20, 38, 0.95, torso()), tube('M20 45L37 52L53 39', SKIN), at(58, 17, 0.48, emoji('1F34E')),
  ],
  /* need */ F121: [at(36, 52, 1, HAND), shape('M35 5H47L44 28H38Z', RED), disc(41, 37, 4, RED)],
  /* go */ F122: [at(22, 36, 1, WALKING), arrow(42, 46, 69, 46, GREEN)],
  /* come */ F123: [pawn(13, 32, GREY), at(55, 36, 0.9, mirrored(WALKING)), arrow(42, 59, 16, 59, GREEN)],
  /* stop */ F124: [
    shape('M23 5H49L67 23V49L49 67H23L5 49V23Z', DEEP_RED), at(35, 36, 0.8, emoji('270B').replace(/#fcea2b/gi, WHITE)),
  ],
  /* help */ F125: [
    figure(14, 35, 'M14 47L13 59', 'M15 62L27 54L33 65', 'M17 47L35 38'),
    figure(49, 11, 'M52 23L57 38', 'M47 65L49 52L57 41L65 65', 'M50 25L37 37').replaceAll(BLUE, GREEN),
  ],
  /* have */ F126: [box(27, 17, 24, 24, RED), at(36, 45, 1, HAND)],
  /* get */ F127: [box(33, 29, 19, 19, RED), at(36, 52, 1, HAND), arrow(52, 14, 12, 14, GREEN)],
  /* give */ F128: [pawn(59, 44, GREY), box(19, 33, 15, 15, RED), at(25, 51, 0.7, HAND), arrow(14, 18, 48, 18, GREEN)],
  /* put */ F129: [
    box(5, 61, 62, 6, BROWN), box(21, 27, 19, 19, RED), at(28, 22, 0.8, turned(180, mirrored(HAND))), arrow(58, 30, 58, 57, GREEN),
  ],
  /* listen */ F12A: [at(26, 36, 1, emoji('1F442')), line('M53 29Q49 36 53 43M60 24Q53 36 60 48M67 19Q57 36 67 53', DEEP_BLUE, 3)],
  /* know */ F12B: [at(30, 41, 0.85, PROFILE), at(57, 19, 0.55, emoji('1F4A1'))],
  /* feel */ F12C: [
    disc(20, 21, 15, SKIN), dot(15, 18), dot(25, 18), line('M13 25Q20 32 27 25'),
    disc(52, 21, 15, BLUE), dot(47, 18), dot(57, 18), line('M46 29Q52 22 58 29'), heart(36, 53, 0.55),
  ],
  /* eat */ F12D: [at(29, 36, 1, PROFILE), at(56, 41, 0.52, emoji('1F34E'))],
  /* drink */ F12E: [at(29, 36, 1, PROFILE), tube('M40 40H52L57 52', RED, 1.5), at(58, 55, 0.48, GLASS)],
  /* sit */ F12F: [tube('M19 22V66M19 50H42V66', BROWN, 2.5), figure(30, 11, 'M29 23V39', 'M30 43H50V64H55', 'M30 25L35 35H44')],
  /* turn */ F130: [
    turned(30, box(26, 26, 20, 20, RED)), tube('M21 56A25 25 0 1 1 60 42', GREEN, 4), arrow(60.5, 42, 55, 55, GREEN),
  ],
  /* open */ F131: [CARTON, shape('M14 40L36 9L41 13L20 40Z', BROWN), arrow(56, 35, 56, 8, GREEN)],
  /* close */ F132: [at(39, 36, 1, CARTON + box(11, 34, 44, 7, BROWN)), arrow(36, 4, 36, 30)],
  /* talk */ F133: [
    at(25, 41, 0.85, PROFILE), shape('M48 12H64Q69 12 69 17V29Q69 34 64 34H56L43 44L48 34Q43 34 43 29V17Q43 12 48 12Z', WHITE),
    line('M49 20H63M49 26H59'),
  ],
  /* stand */ F134: [line('M16 68H56'), figure(36, 10, 'M36 22V38', 'M31 64L33 41H39L41 64', 'M31 22L24 41M41 22L48 41')],
  /* again */ F135: [tube('M59 40A23 23 0 1 1 48 18', GREEN, 7), shape('M62 29L40 28L55 7Z', GREEN)],
};

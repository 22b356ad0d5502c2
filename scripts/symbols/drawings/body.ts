// prettier-ignore
import {
  arrow, at, BLUE, bolt, box, DEEP_BLUE, DEEP_RED, disc, dot, emoji, face, GOLD, GREEN, GREY, head, line, ORANGE, PINK,
  PROFILE, RED, shape, SKIN, tube, WHITE, type Drawings,
} from './parts';

const mark = (x: number, y: number, r = 6) => disc(x, y, r + 2.5, WHITE) + dot(x, y, r, DEEP_RED);

const trunk = (fill: string) =>
  tube('M24 31L14 46L12 63M48 31L58 46L60 63', SKIN) +
  box(25, 60, 22, 8, DEEP_BLUE) +
  shape('M25 61V38L20 33Q22 26 30 26H42Q50 26 52 33L47 38V61Z', fill);
const FRONT = trunk(BLUE) + head(36, 14, 'm-3 1h6');
const LEGS =
  tube('M29 30V64H22M43 30V64H50', SKIN, 7) +
  box(24, 3, 24, 11, BLUE) +
  shape('M24 14H48L51 33H38L36 26L34 33H21Z', DEEP_BLUE);
const WINCE = line('M23 27L31 31L23 35M49 27L41 31L49 35');
const chart = (d: string) => [box(5, 12, 62, 48, WHITE, 4), line(d, DEEP_RED, 4)];

/** A face over a gauge, for pain from 0 to 10. */
function painLevel(level: number) {
  const fill = [GREEN, SKIN, ORANGE, RED, RED][Math.ceil(level / 3)];
  const smile = 11 - level * 3 + Math.max(0, level - 5);
  const eyes = level > 8 ? WINCE : dot(27, 31, 3) + dot(45, 31, 3);
  const brows = level > 4 && level < 9 ? line('M21 26L29 22M51 26L43 22') : '';
  return [
    at(36, 29, 1, face(fill, eyes, brows, line(`M25 ${46 - smile / 3}q11 ${smile} 22 0`))),
    box(6, 59, 60, 9, WHITE),
    level ? box(6, 59, level * 6, 9, DEEP_RED) : '',
  ];
}

// prettier-ignore
export const BODY: Drawings = {
  /* head */ F160: [at(33, 38, 0.95, PROFILE), arrow(68, 5, 49, 17)],
  /* throat */ F161: [PROFILE, mark(36, 54, 4.5), arrow(69, 54, 47, 54)],
  /* neck */ F162: [at(50, 36, 1, PROFILE + mark(24, 52, 4.5)), arrow(4, 52, 27, 52)],
  /* shoulder */ F163: [FRONT, mark(50, 31)],
  /* arm */ F164: [FRONT, tube('M50 33L58 46L60 63', DEEP_RED, 6)],
  /* elbow */ F165: [FRONT, mark(58, 46, 5)],
  /* chest */ F166: [FRONT, mark(36, 37)],
  /* stomach */ F167: [FRONT, mark(36, 53)],
  /* back */ F168: [trunk(SKIN), disc(36, 14, 11, GOLD), mark(36, 48, 7), line('M36 29V59M33 33h6M33 38h6M33 43h6M33 48h6M33 53h6')],
  /* bottom */ F169: [
    tube('M27 44V62M45 44V62', SKIN, 11), box(22, 4, 28, 15, BLUE),
    shape('M22 19H50C62 36 52 51 36 43C20 51 10 36 22 19Z', RED), line('M36 29V43'),
  ],
  /* hip */ F16A: [LEGS, mark(49, 18)],
  /* knee */ F16B: [LEGS, mark(43, 46, 5)],
  /* pain */ F170: [at(32, 41, 1, face(SKIN, WINCE, box(25, 43, 22, 8, WHITE, 4), line('M32 43v8M40 43v8'))), bolt(59, 19, 0.5)],
  /* sharp */ F171: [
    shape('M26 34L30 45L42 43L35 52L43 61L31 60L26 69L22 59L9 61L17 52L9 43L22 45Z', RED),
    shape('M26 52L48 17L56 24Z', GREY), tube('M54 18L62 8', DEEP_BLUE, 7),
  ],
  /* dull */ F172: [disc(36, 36, 28, WHITE), dot(36, 36, 22, PINK), dot(36, 36, 12, RED)],
  /* throbbing */ F173: [
    disc(36, 36, 11, RED), line('M20 25Q14 36 20 47M52 25Q58 36 52 47M12 17Q0 36 12 55M60 17Q72 36 60 55', DEEP_RED, 3.5),
  ],
  /* cramp */ F174: [tube('M9 48H22C52 48 56 17 36 17', RED, 7), tube('M36 17C16 17 20 48 50 48H63', RED, 7), line('M33 17.2H39', RED, 7), line('M14 18l5 4M58 18l-5 4M36 58v7')],
  /* tingling */ F175: [
    at(36, 41, 0.9, emoji('270B')),
    ...[[10, 20], [22, 8], [52, 9], [63, 24], [9, 42], [35, 50]].map(([x, y]) => line(`M${x - 4} ${y}h8m-4-4v8`, DEEP_RED, 2.5)),
  ],
  /* pressure */ F176: [
    shape('M6 60Q6 49 20 52H52Q66 49 66 60Q66 67 36 67T6 60Z', RED), tube('M36 7a6 6 0 1 0 .01 0', GREY, 2),
    shape('M23 18H49L56 52H16Z', GREY), arrow(36, 24, 36, 47, WHITE),
  ],
  /* itch */ F177: [
    tube('M13 56H59', SKIN, 14), line('M24 52l-3 8M33 52l-3 8M42 52l-3 8', DEEP_RED, 2.5), dot(52, 54, 1.8, DEEP_RED), dot(13, 57, 1.8, DEEP_RED),
    at(36, 27, 0.75, emoji('1F447')), line('M14 34l4 4l-4 4M58 34l-4 4l4 4', DEEP_RED),
  ],
  /* constant */ F178: [...chart('M12 26H60'), bolt(20, 44, 0.3), bolt(36, 44, 0.3), bolt(52, 44, 0.3)],
  /* on and off */ F179: chart('M11 50H18V23H30V50H42V23H54V50H61'),
  /* worse */ F17A: [bolt(12, 55, 0.35), bolt(53, 38, 0.85), arrow(12, 36, 34, 12)],
  /* better */ F17B: [bolt(19, 38, 0.85).replace(RED, WHITE), bolt(60, 57, 0.3), arrow(41, 14, 61, 41, GREEN)],
  ...Object.fromEntries([...'0123456789A'].map((digit, level) => [`F18${digit}`, painLevel(level)])),
};

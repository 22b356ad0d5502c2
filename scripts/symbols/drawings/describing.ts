// prettier-ignore
import {
  arrow, at, BLUE, box, BROWN, DEEP_GREEN, DEEP_RED, disc, dot, drop, emoji, face, GLASS, GOLD, GREEN, GREY, line, pawn,
  PURPLE, RED, shape, SKIN, torso, tube, WHITE, type Drawings,
} from './parts';

const stack = (x: number, count: number, fill: string) =>
  Array.from({ length: count }, (_, level) => box(x, 53 - level * 14, 20, 14, fill)).join('');
const counters = (...fills: string[]) => [
  disc(36, 36, 31, WHITE),
  ...fills.map((fill, index) => disc(25 + (index % 2) * 22, 25 + (index >> 1) * 22, 9, fill)),
];
const wishingFor = (svg: string) => [
  at(21, 41, 0.85, torso('m-3 1h6') + tube('M22 38L17 55L35 57', SKIN)),
  disc(53, 20, 16, WHITE),
  disc(42, 41, 2, WHITE),
  svg,
];
const clock = (hands: string) => disc(36, 36, 24, WHITE) + hands + line('M15 36h3M54 36h3M36 54v3M36 15v3');
const calendar = (svg: string) => [
  box(9, 12, 54, 53, WHITE, 3),
  box(9, 12, 54, 12, RED, 3),
  line('M22 7V16M50 7V16', '#000', 3),
  svg,
];
const TUB = shape('M12 34H17V61H55V34H60V66H12Z', GOLD);
const table = (top: number) => shape(`M8 ${top}H64v6H59V66H54V${top + 6}H18V66H13V${top + 6}H8Z`, BROWN);
const SPOT =
  shape('M8 56a28 10 0 1 0 56 0a28 10 0 1 0-56 0Z', WHITE) + line('M27 52L45 61M45 52L27 61', DEEP_RED, 4);

// prettier-ignore
export const DESCRIBING: Drawings = {
  /* more */ F140: [stack(10, 1, WHITE), stack(42, 4, RED), shape('M17 17h7v8h8v7h-8v8h-7v-8h-8v-7h8Z', GREEN)],
  /* less */ F141: [stack(10, 4, WHITE), stack(42, 1, RED), arrow(52, 18, 52, 47, GREEN)],
  /* different */ F142: [disc(20, 20, 12, WHITE), disc(52, 20, 12, WHITE), disc(20, 52, 12, WHITE), shape('M52 38L67 64H37Z', RED)],
  /* same */ F143: [box(3, 25, 22, 22, RED), box(47, 25, 22, 22, RED), line('M31 32H41M31 40H41', '#000', 3.5)],
  /* all */ F144: counters(RED, RED, RED, RED),
  /* some */ F145: counters(RED, WHITE, RED, WHITE),
  /* good */ F146: [face(GREEN, dot(27, 30, 3), dot(45, 30, 3), line('M24 42Q36 55 48 42')), tube('M47 58L54 65L67 48', DEEP_GREEN, 3)],
  /* big */ F147: [box(4, 55, 11, 11, WHITE), box(22, 22, 44, 44, RED), arrow(4, 5, 20, 20, GREEN)],
  /* small */ F148: [box(7, 55, 11, 11, RED), box(25, 24, 42, 42, WHITE), arrow(12.5, 24, 12.5, 50, GREEN)],
  /* dry */ F149: [at(36, 37, 3.6, drop(36, 36, WHITE)), tube('M13 60L59 16', RED, 3)],
  /* hungry */ F14A: wishingFor(at(53, 20, 0.42, emoji('1F34E'))),
  /* thirsty */ F14B: wishingFor(at(53, 20, 0.4, GLASS)),
  /* there */ F14C: [at(53, 9, 0.55, SPOT), pawn(14, 50, BLUE), arrow(29, 51, 48, 29, GREEN)],
  /* in */ F14D: [TUB, disc(36, 50, 10, RED), arrow(36, 6, 36, 35, GREEN)],
  /* out */ F14E: [at(28, 39, 0.9, TUB), disc(58, 14, 10, RED), arrow(26, 54, 46, 24, GREEN)],
  /* on */ F14F: [table(38), disc(36, 26, 11, RED)],
  /* under */ F150: [table(24), disc(36, 54, 11, RED)],
  /* with */ F151: [box(3, 16, 66, 40, WHITE, 20), disc(24, 36, 12, RED), box(36, 25, 22, 22, GREEN)],
  /* now */ F152: [at(36, 47, 0.88, clock(line('M36 21V36', '#000', 4) + dot(36, 36, 3.5))), arrow(36, 3, 36, 23)],
  /* later */ F153: [
    at(31, 41, 1, clock(shape('M36 36V12A24 24 0 0 1 57 48Z', GOLD))), tube('M36 8Q58 11 63 32', GREEN, 3), arrow(62.5, 31, 64, 43, GREEN),
  ],
  /* today */ F154: calendar(at(36, 44, 0.58, emoji('2600'))),
  /* tomorrow */ F155: calendar(disc(19, 44, 4, GREY) + arrow(28, 44, 57, 44, GREEN)),
  /* yesterday */ F156: calendar(disc(53, 44, 4, GREY) + arrow(44, 44, 15, 44, PURPLE)),
  /* water */ F157: [GLASS],
  /* fruit */ F158: [at(46, 25, 0.7, emoji('1F347')), at(21, 38, 0.65, emoji('1F34E')), at(46, 51, 0.6, emoji('1F34A'))],
  /* blanket */ F159: [
    line('M13 58v7M20 58v7M27 58v7M34 58v7M41 58v7M13 6v7M20 6v7M27 6v7M34 6v7M41 6v7M48 6v7M55 6v7'),
    shape('M10 12H60V43L45 59H10Z', RED), line('M22 14V57M38 14V57M12 24H58M12 40H58', GOLD, 2.5), shape('M60 43H45V59Z', WHITE),
  ],
  /* pillow */ F15A: [shape('M5 18Q36 25 67 18Q61 36 67 55Q36 48 5 55Q11 36 5 18Z', WHITE), line('M16 28Q18 36 16 44M56 28Q54 36 56 44M28 35Q36 41 44 35', BLUE, 2.5)],
  /* here */ F15B: [SPOT, at(36, 27, 1.4, arrow(36, 21, 36, 50, GREEN))],
  /* bad */ F15C: [face(RED, dot(27, 30, 3), dot(45, 30, 3), line('M25 49Q36 38 47 49')), tube('M52 52L66 66M66 52L52 66', DEEP_RED, 3)],
  /* vegetables */ F15D: [at(25, 28, 0.8, emoji('1F966')), at(47, 44, 0.8, emoji('1F955'))],
  /* outside */ F15E: [at(18, 17, 0.5, emoji('2600')), shape('M4 67V58Q36 50 68 58V67Z', GREEN), at(47, 36, 0.85, emoji('1F333'))],
  /* to */ F15F: [arrow(4, 36, 42, 36, GREEN), disc(57, 36, 11, WHITE), disc(57, 36, 4.5, RED)],
};

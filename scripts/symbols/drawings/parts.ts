/** What our own symbols are drawn with: OpenMoji's 72-point square, palette and black outline. */
import { readPackageFile } from '../packageFile';

/** The layers of each drawing from back to front, by id. */
export type Drawings = Record<string, string[]>;

export const SKIN = '#fcea2b';
export const GOLD = '#f1b31c';
export const ORANGE = '#f4aa41';
export const RED = '#ea5a47';
export const DEEP_RED = '#d22f27';
export const PINK = '#ffa7c0';
export const PURPLE = '#b399c8';
export const BLUE = '#92d3f5';
export const DEEP_BLUE = '#1e50a0';
export const GREEN = '#b1cc33';
export const DEEP_GREEN = '#5c9e31';
export const BROWN = '#a57939';
export const GREY = '#d0cfce';
export const WHITE = '#fff';

const stroked = (color = '#000', width = 2) =>
  `stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"`;

export const shape = (d: string, fill: string) => `<path d="${d}" fill="${fill}" ${stroked()}/>`;
export const line = (d: string, color?: string, width?: number) =>
  `<path d="${d}" fill="none" ${stroked(color, width)}/>`;
export const dot = (x: number, y: number, r = 1.8, fill = '#000') =>
  `<circle cx="${x}" cy="${y}" r="${r}" fill="${fill}"/>`;
export const disc = (x: number, y: number, r: number, fill: string) =>
  `<circle cx="${x}" cy="${y}" r="${r}" fill="${fill}" ${stroked()}/>`;
export const box = (x: number, y: number, width: number, height: number, fill: string, corner = 1) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${corner}" fill="${fill}" ${stroked()}/>`;

/** A thick line with an outline, for a limb or a hose. */
export const tube = (d: string, fill: string, width = 5) => line(d, '#000', width + 4) + line(d, fill, width);

export const turned = (degrees: number, svg: string) => `<g transform="rotate(${degrees} 36 36)">${svg}</g>`;
export const mirrored = (svg: string) => `<g transform="matrix(-1 0 0 1 72 0)">${svg}</g>`;

/** Centres a whole square on a point. Outlines shrink less than the rest, so that they still match. */
export function at(x: number, y: number, scale: number, svg: string) {
  const outlined = svg.replaceAll('stroke-width="2"', `stroke-width="${(2 / scale ** 0.7).toFixed(2)}"`);
  return `<g transform="translate(${x - 36 * scale} ${y - 36 * scale}) scale(${scale})">${outlined}</g>`;
}

export function arrow(fromX: number, fromY: number, toX: number, toY: number, fill = RED) {
  const tail = -Math.hypot(toX - fromX, toY - fromY);
  const degrees = (Math.atan2(toY - fromY, toX - fromX) * 180) / Math.PI;
  const outline = shape(`M0 0L-9-7.5V-3H${tail}V3H-9V7.5Z`, fill);
  return `<g transform="translate(${toX} ${toY}) rotate(${degrees})">${outline}</g>`;
}

export function emoji(hexcode: string) {
  const inside = /<svg [^>]*viewBox="0 0 72 72"[^>]*>(.*)<\/svg>/s.exec(
    readPackageFile(`openmoji/color/svg/${hexcode}.svg`),
  );
  if (!inside) throw new Error(`${hexcode} is not drawn on OpenMoji's 72-point square`);
  return inside[1];
}

export const drop = (x: number, y: number, fill = BLUE) =>
  shape(`M${x} ${y - 7}q4.5 6 4.5 9a4.5 4.5 0 0 1-9 0q0-3 4.5-9Z`, fill);
export const heart = (x: number, y: number, scale: number) =>
  at(x, y, scale, shape('M36 62C4 40 6 12 23 12Q32 12 36 22Q40 12 49 12C66 12 68 40 36 62Z', RED));
export const bolt = (x: number, y: number, scale: number) =>
  at(x, y, scale, shape('M44 4L16 40H33L26 68L56 29H39Z', RED));
export const questionMark = (x: number, y: number) =>
  tube(`M${x - 7} ${y - 8}c0-10 15-10 15 0c0 6-8 6-8 13`, RED, 3.5) + disc(x, y + 14, 3, RED);

/** A head that looks to the right, with its mouth at 47, 40. */
export const PROFILE = [
  shape(
    'M22 62V47C15 42 12 35 12 27C12 15 21 7 32 7C42 7 48 14 48 23L53 32L48 34V38L44 40L48 42V44C48 48 44 49 38 48V62Z',
    SKIN,
  ),
  shape(
    'M12 27C12 15 21 7 32 7C40 7 45 11 47 17C40 19 34 17 30 16C30 23 27 26 24 27C23 32 22 37 17 42C14 37 12 32 12 27Z',
    GOLD,
  ),
  shape('M11 68C11 63 15 60 22 59Q30 64 38 59C45 60 49 63 49 68Z', BLUE),
  dot(41, 25),
].join('');

/** A head with its eyes and the given mouth, which is drawn from the middle of the chin's upper edge. */
export const head = (x: number, y: number, mouth = 'm-3 0q3 2.5 6 0') =>
  [
    disc(x, y, 11, SKIN),
    shape(`M${x - 11} ${y}a11 11.5 0 0 1 22 0q-5-2-7-6q-6 4-15 6Z`, GOLD),
    dot(x - 4, y + 1.5, 1.4),
    dot(x + 4, y + 1.5, 1.4),
    line(`M${x} ${y + 6}${mouth}`),
  ].join('');

/** From the waist up, without arms. The shoulders are at 22, 38 and 50, 38. */
export const torso = (mouth?: string) =>
  shape('M21 67V41Q21 31 31 31H41Q51 31 51 41V67Z', BLUE) + head(36, 17, mouth);

/** Anyone at all: a head and shoulders with no face. */
export const pawn = (x: number, y: number, fill: string) =>
  shape(`M${x - 10} ${y + 17}v-8q0-9 10-9t10 9v8Z`, fill) + disc(x, y - 8, 6.5, fill === GREY ? WHITE : SKIN);

/** A whole person, from the lines of their trunk and limbs. */
export const figure = (x: number, y: number, trunk: string, legs: string, arms?: string) =>
  tube(legs, DEEP_BLUE, 4.5) + tube(trunk, BLUE, 9) + (arms ? tube(arms, SKIN, 3) : '') + disc(x, y, 6, SKIN);

export const face = (fill: string, ...features: string[]) => disc(36, 36, 25, fill) + features.join('');
export const GLASS =
  shape('M19 10H53L49 63H23Z', WHITE) + shape('M20.2 25Q28 21 36 25T51.8 25L49 63H23Z', BLUE);

import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';

extend([a11y]);

export const contrast = (one: string, other: string) => colord(one).contrast(other);

/** Whether dark ink reads better on the colour than light ink does. */
export const isLight = (color: string) => contrast(color, '#000000') >= contrast(color, '#FFFFFF');

/** The nearest shade of `color` on which every one of the inks has the contrast asked for. */
export function readableShade(color: string, inks: readonly string[], least: number): string {
  const step = isLight(inks[0]) ? -0.01 : 0.01;
  let shade = colord(color);
  for (let tries = 0; tries < 100 && inks.some((ink) => contrast(shade.toHex(), ink) < least); tries++) {
    shade = shade.lighten(step);
  }
  return shade.toHex();
}

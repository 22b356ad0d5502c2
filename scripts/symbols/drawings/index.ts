import { optimize } from 'svgo';

import { svgOf } from '@/services/symbols/packs';

import { ACTIONS } from './actions';
import { BODY } from './body';
import { CARE } from './care';
import { DESCRIBING } from './describing';
import { emoji } from './parts';
import { PEOPLE } from './people';

/** Model-drawn. Their ids run from F100, in a part of the private use area that OpenMoji leaves free. */
export const OWN_DRAWINGS = new Map(
  Object.entries({ ...PEOPLE, ...ACTIONS, ...DESCRIBING, ...BODY, ...CARE }),
);

/** What stands inside a symbol's `<svg>`, minified. */
export function drawingOf(id: string) {
  const source = svgOf(OWN_DRAWINGS.get(id)?.join('') ?? emoji(id));
  const { data } = optimize(source, { multipass: true, floatPrecision: 2 });
  // A few files have stray letters between their tags, which a phone would try to show as text.
  return data.replace(/^<svg [^>]*>|<\/svg>$/g, '').replace(/(^|>)[^<]+/g, '$1');
}

// What a screenshot cannot show: a finger, a switch and the voice.
import type { Page } from '@playwright/test';

import { PALETTES } from '@/theme/palettes';

const { accent, ink, raised, shadow } = PALETTES.light;

const disc = (x: number, y: number, radius: number, paint: string) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" ${paint} />`;

export const touchMark = (x: number, y: number) =>
  disc(x, y, 27, `fill="none" stroke="${raised}" stroke-width="8"`) +
  disc(x, y, 27, `fill="${accent}" fill-opacity="0.3" stroke="${accent}" stroke-width="4"`);

/** A round switch on its lead, which comes in from the edge of the picture. */
export const switchMark = (x: number, y: number, pressed: boolean) =>
  `<path d="M${x} ${y} q 50 30 120 -4" fill="none" stroke="${ink}" stroke-width="5" />` +
  (pressed ? disc(x, y, 44, `fill="${accent}" fill-opacity="0.3"`) : disc(x, y + 4, 34, `fill="${shadow}"`)) +
  disc(x, y, 32, `fill="${ink}"`) +
  disc(x, y, pressed ? 23 : 26, `fill="${pressed ? accent : raised}"`);

/** A loudspeaker. */
export const voiceMark = (x: number, y: number) =>
  disc(x, y, 34, `fill="${ink}" stroke="${raised}" stroke-width="3"`) +
  `<g transform="translate(${x} ${y})" stroke="${raised}" stroke-width="3.5" stroke-linecap="round" stroke-linejoin="round">
    <path d="M-18 -6 h7 l9 -8 v28 l-9 -8 h-7 z" fill="${raised}" />
    <path d="M6 -7 q5 7 0 14 M13 -14 q10 14 0 28" fill="none" />
  </g>`;

/** Lays the marks over the page, in place of any earlier ones. */
export const draw = (page: Page, marks: string) =>
  page.evaluate((content) => {
    document.querySelector('#marks')?.remove();
    const style = 'position: fixed; inset: 0; width: 100%; height: 100%; pointer-events: none';
    document.body.insertAdjacentHTML('beforeend', `<svg id="marks" style="${style}">${content}</svg>`);
  }, marks);

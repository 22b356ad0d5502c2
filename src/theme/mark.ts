/** Sayleaf's mark on a 100 by 100 grid: a leaf whose stalk is the tail of a speech bubble. */
export const MARK = {
  leaf: 'M88 10C92 46 82 78 48 79C42 79 37 78 32 76C27 83 20 88 10 90C15 83 18 76 18 66C15 61 13 55 13 48C14 18 50 9 88 10Z',
  veins: 'M33 64C45 49 58 37 73 26M45 50L44 33M45 50L63 55M58 38L58 25M58 38L72 41',
  strokeWidth: 4.5,
  fill: '#9CC46A',
  ink: '#2B2620',
  ground: '#E8E0CB',
} as const;

/** Sayleaf's mark on a 100 by 100 grid: a leaf with a speech bubble's tail, and waves of sound for veins. */
export const MARK = {
  leaf: 'M88 10C92 46 82 78 48 79C42 79 37 78 32 76C27 83 20 88 10 90C15 83 18 76 18 66C15 61 13 55 13 48C14 18 50 9 88 10Z',
  veins: 'M31 65L76 23M33 47Q46 48 49 62M41 33Q62 35 65 56M56 25Q70 29 74 43',
  strokeWidth: 4.5,
  fill: '#9CC46A',
  ink: '#2B2620',
  ground: '#E8E0CB',
} as const;

import type { Point, Rect } from './types';

/** How far a point lies outside a rectangle: 0 if it is inside. */
export const distanceTo = ({ x, y, width, height }: Rect, point: Point) =>
  Math.hypot(Math.max(x - point.x, 0, point.x - x - width), Math.max(y - point.y, 0, point.y - y - height));

/** A point as shares of a rectangle's width and height, from its top left corner. */
export const shareOf = ({ x, y, width, height }: Rect, point: Point): Point => ({
  x: (point.x - x) / width,
  y: (point.y - y) / height,
});

export const middleOf = ({ x, y, width, height }: Rect): Point => ({ x: x + width / 2, y: y + height / 2 });

export const distanceBetween = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);

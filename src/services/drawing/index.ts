import * as z from 'zod';

import { hexColor } from '@/types/records/fields';

const strokeSchema = z.object({ color: hexColor, path: z.string() });
/** A sheet keeps the size that it had at its first stroke, so turning the device cuts nothing off. */
const sheetSchema = z.object({
  width: z.number().positive(),
  height: z.number().positive(),
  strokes: z.array(strokeSchema),
});
export const drawingSchema = z.object({ sheet: sheetSchema.nullable(), cleared: z.array(sheetSchema) });

export type Stroke = z.infer<typeof strokeSchema>;
export type Sheet = z.infer<typeof sheetSchema>;
export type Drawing = z.infer<typeof drawingSchema>;
export type PenPosition = readonly [x: number, y: number];

export const EMPTY_DRAWING: Drawing = { sheet: null, cleared: [] };

/** How many cleared drawings Undo can still reach. They are read at every start. */
const CLEARED_KEPT = 3;

export const withStroke = (drawing: Drawing, sheet: Sheet, stroke: Stroke): Drawing => ({
  ...drawing,
  sheet: { ...sheet, strokes: [...(drawing.sheet?.strokes ?? []), stroke] },
});

export const afterClear = ({ sheet, cleared }: Drawing): Drawing => ({
  sheet: null,
  cleared: sheet ? [...cleared, sheet].slice(-CLEARED_KEPT) : cleared,
});

/** Takes back the last stroke, or the last Clear. */
export function afterUndo({ sheet, cleared }: Drawing): Drawing {
  if (!sheet) return { sheet: cleared.at(-1) ?? null, cleared: cleared.slice(0, -1) };
  const strokes = sheet.strokes.slice(0, -1);
  return { sheet: strokes.length > 0 ? { ...sheet, strokes } : null, cleared };
}

const spelled = (...values: number[]) => values.map((value) => Math.round(value * 10) / 10).join(' ');

/** SVG path data. A line of almost no length has round ends, so a tap leaves a dot. */
export const pathFrom = (start: PenPosition) => `M${spelled(...start)}h0.1`;

/** Bends at each point and ends halfway to the next, which smooths a shaky line. */
export const curveOn = ([x, y]: PenPosition, [nextX, nextY]: PenPosition) =>
  `Q${spelled(x, y, (x + nextX) / 2, (y + nextY) / 2)}`;

export const lineTo = (end: PenPosition) => `L${spelled(...end)}`;

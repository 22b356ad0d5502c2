/** The nearest value within the bounds. If they cross, the lower one holds. */
export const clamp = (value: number, lowest: number, highest: number) =>
  Math.max(lowest, Math.min(value, highest));

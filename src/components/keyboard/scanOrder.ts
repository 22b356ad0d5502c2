/** What is chosen most is scanned first, wherever it stands on the screen. The keys are at 0. */
export const SCAN_ORDER = { chips: -1, sentence: 1, actions: 2, shortcuts: 3, sheet: 4 } as const;

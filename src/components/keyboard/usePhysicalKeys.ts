import type { PhysicalKeys } from './physicalKeysTypes';

/** A phone gives a focused field its text and Enter, and no other keys. */
export const CHIP_KEYS: readonly string[] = [];

export function usePhysicalKeys(_keys: PhysicalKeys) {}

export type Input = Record<never, never>;

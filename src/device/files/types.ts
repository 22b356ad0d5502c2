export type Files = Record<never, never>;

export type Sound = Record<never, never>;

/** Why a save that reached the server, or could have, did not stand. */
export type Clash = 'editedElsewhere' | 'pageTooOld';

export const clashError = (clash: Clash) => Object.assign(new Error(clash), { clash });

export const clashOf = (error: unknown) =>
  error instanceof Error && 'clash' in error ? (error.clash as Clash) : null;

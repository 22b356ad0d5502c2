export const fakeMedia = (_clock: unknown) => ({});

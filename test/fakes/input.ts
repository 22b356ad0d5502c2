export const fakeInput = (_clock: unknown) => ({});

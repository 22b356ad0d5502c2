export const fakeSound = (_clock: unknown) => ({});

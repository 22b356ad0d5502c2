export const fakeFiles = (_clock: unknown) => ({});

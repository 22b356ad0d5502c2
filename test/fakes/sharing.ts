export const fakeSharing = (_clock: unknown) => ({});

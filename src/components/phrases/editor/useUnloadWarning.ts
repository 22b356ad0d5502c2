/** A phone app is not reloaded. */
export function useUnloadWarning(_unsaved: boolean) {}

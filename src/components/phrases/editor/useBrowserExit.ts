/** On a phone, every way out of a screen passes through the router. */
export function useBrowserExit(_isHeld: () => boolean, _onBack: () => void) {}

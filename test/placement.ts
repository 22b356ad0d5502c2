import { View } from 'react-native';

interface Fiber {
  index: number;
  return: Fiber | null;
}

const pathOf = (fiber: Fiber | null): number[] => (fiber ? [...pathOf(fiber.return), fiber.index] : []);
const placeOf = (view: unknown) => pathOf((view as { _reactInternals: Fiber })._reactInternals);

/** Gives the presets' mock views the two methods by which real ones tell where they are. */
export function placeViews() {
  Object.assign(View.prototype, {
    getBoundingClientRect: () => ({ x: 0, y: 0, width: 48, height: 48 }),
    compareDocumentPosition(other: unknown) {
      const [mine, theirs] = [placeOf(this), placeOf(other)];
      const fork = mine.findIndex((index, depth) => index !== theirs[depth]);
      return fork < 0 || mine[fork] < theirs[fork] ? 4 : 2;
    },
  });
}

import type { ReactNode } from 'react';

import { createKeyListeners } from '@/device/input/keyListeners';
import { createListeners } from '@/lib/listeners';
import type { Point } from '@/services/access';

export function fakeInput() {
  const { add, offer } = createKeyListeners();
  const pointers = createListeners<Point | null>();
  let wakeLocks = 0;
  const down = (code: string, repeat = false) => offer({ code, down: true, repeat, aimed: false });
  const up = (code: string) => offer({ code, down: false, repeat: false, aimed: false });
  return {
    onKey: add,
    KeySource: () => null,
    onPointer: pointers.add,
    PointerSource: ({ children }: { children: ReactNode }) => children,
    point: pointers.tell,
    keepAwake() {
      wakeLocks++;
      return () => void wakeLocks--;
    },
    isAwake: () => wakeLocks > 0,
    down,
    up,
    press(code: string) {
      down(code);
      up(code);
    },
  };
}

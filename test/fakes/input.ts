import { createKeyListeners } from '@/device/input/keyListeners';

export function fakeInput() {
  const { add, offer } = createKeyListeners();
  let wakeLocks = 0;
  const down = (code: string, repeat = false) => offer({ code, down: true, repeat, aimed: false });
  const up = (code: string) => offer({ code, down: false, repeat: false, aimed: false });
  return {
    onKey: add,
    KeySource: () => null,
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

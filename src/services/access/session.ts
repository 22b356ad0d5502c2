import { createStore } from 'zustand/vanilla';

import type { Input } from '@/device/input/types';
import type { Signal } from '@/device/system/types';
import type { Cancel } from '@/lib/clock';

import { methodOf } from './methods';
import type { Selector } from './selector';

interface ScreenTest {
  selector: Selector;
  stop(): void;
}

/** Connects a selector to the device: its keys, its pointer, its screen, and going to the background. */
export function createAccessSession(
  selector: Selector,
  { input, foreground }: { input: Input; foreground: Signal },
) {
  /** How many others have the switches and the screen just now. */
  const borrowers = createStore(() => 0);
  /** A test of scanning by taps or swipes, which takes every touch in the window. */
  const screenTest = createStore<ScreenTest | null>(() => null);

  function run(): Cancel {
    let stopListening: Cancel | undefined;
    let stopPointing: Cancel | undefined;
    let letSleep: Cancel | undefined;

    function refresh() {
      const { options } = selector.method.getState();
      const { hearsKeys, needs } = methodOf(options);
      if (hearsKeys(options)) stopListening ??= input.onKey(selector.key);
      else stopListening = void stopListening?.();
      if (needs.hover) stopPointing ??= input.onPointer(selector.pointer.point);
      else stopPointing = void stopPointing?.();
      // A browser drops the wake lock in the background, so it is taken again on each return.
      if (needs.handsFree && foreground.get()) letSleep ??= input.keepAwake();
      else letSleep = void letSleep?.();

      if (foreground.get() && borrowers.getState() === 0) selector.resume();
      else selector.suspend();
    }

    const stops = [
      selector.run(),
      ...[selector.method, borrowers, foreground].map((it) => it.subscribe(refresh)),
    ];
    refresh();
    return () => [...stops, stopListening, stopPointing, letSleep].forEach((stop) => stop?.());
  }

  return {
    selector,
    borrowers,
    screenTest,
    run,
    /** Holds the scan until cancelled: for a supporter, the practice area or mapping a switch. */
    standAside(): Cancel {
      borrowers.setState((count) => count + 1);
      return () => borrowers.setState((count) => count - 1);
    },
  };
}

export type AccessSession = ReturnType<typeof createAccessSession>;
